import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Adds a chevron, for a button that opens a list of choices. */
  isDropdown?: boolean;
  /** Keeps the 44 pt touch target while taking only the text's height in the layout. */
  isInline?: boolean;
  color?: ColorName;
  style?: ViewProps['style'];
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  icon,
  isDropdown = false,
  isInline = false,
  color = 'accent',
  style,
}: TextButtonProps): ReactNode {
  const dropdownLineCount = useIsLargeText() ? 2 : 1;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.button, isInline && styles.inline, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        isCentered={!icon && !isDropdown}
        numberOfLines={isDropdown ? dropdownLineCount : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
      {isDropdown && <Icon name="chevron-down" size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  inline: { marginVertical: -SPACING.md },
  label: { flexShrink: 1 },
});
