import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  positive: 'checkmark-circle',
  negative: 'alert-circle',
  warning: 'warning',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  onPress?: () => void;
}

/** A tinted strip with one message. */
export function Notice({ tone, message, icon, onPress }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={16} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={message} onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-forward" size={15} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
  },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1 },
});
