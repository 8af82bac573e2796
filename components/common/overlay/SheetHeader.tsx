import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** The height with a title on one line. */
export const MIN_SHEET_HEADER_HEIGHT = SPACING.xl + MIN_TOUCH_SIZE + SPACING.sm;

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close sheet" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  handle: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
