import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const MAX_CONTENT_WIDTH = 330;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  action?: ButtonProps;
  /** Secondary actions, below the button. */
  children?: ReactNode;
}

/** Fills its parent with a centred message that says what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      <View style={styles.content}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
        {action && <Button {...action} style={styles.action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.sm },
  action: { marginTop: SPACING.md },
});
