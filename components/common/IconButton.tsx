import type { ReactNode } from 'react';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'text',
  filled: 'text',
  plain: 'textMuted',
  tracker: 'textOnTrackerAccent',
  trackerTint: 'warning',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  iconSize = 22,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  outlined: { backgroundColor: colors.cardBackground, borderWidth: 1, borderColor: colors.divider },
  filled: { backgroundColor: colors.controlBackground },
  plain: {},
  tracker: { backgroundColor: colors.trackerAccent },
  trackerTint: { backgroundColor: colors.warningTint },
}));
