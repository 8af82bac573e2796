import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFontScale, useIsLargeText } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
/** At the default text size. */
const MAX_CHIP_WIDTH = 220;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `choice` is one of several options, `dropdown` opens a sheet, `action` does something. */
  kind?: 'choice' | 'dropdown' | 'action';
  /** Inverts the chip: the chosen option, or a dropdown whose filter is active. */
  isSelected?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  projectColor?: string;
}

export function Chip({
  label,
  onPress,
  kind = 'choice',
  isSelected = false,
  accessibilityLabel,
  icon,
  projectColor,
}: ChipProps): ReactNode {
  const styles = useStyles();
  // The margin leaves the start of the next chip visible, which shows that a row scrolls.
  const availableWidth = useWindowDimensions().width - SPACING.lg - SPACING.xxl;
  const maxWidth = Math.min(MAX_CHIP_WIDTH * useFontScale(), availableWidth);
  const lineCount = useIsLargeText() && isSelected ? 2 : 1;
  const color = isSelected ? 'textOnAccent' : 'text';
  return (
    <Touchable
      role={kind === 'choice' ? 'radio' : 'button'}
      aria-checked={kind === 'choice' ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, { maxWidth }, isSelected && styles.selected]}
    >
      {projectColor && <ColorDot color={projectColor} isInverted={isSelected} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={lineCount}
        style={styles.label}
      >
        {label}
      </AppText>
      {kind === 'dropdown' && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
