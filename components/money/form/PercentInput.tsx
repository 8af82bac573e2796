import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFontScale } from '@/hooks/useLayout';

const MAX_PERCENT_LENGTH = 7;
/** Fits "33.33" at a font scale of 1. */
const INPUT_WIDTH = 58;

interface PercentInputProps {
  /** The accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: ViewProps['style'];
}

export function PercentInput({ label, style, ...inputProps }: PercentInputProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, isFocused && styles.focused, style]}>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder="0"
        inputMode="decimal"
        maxLength={MAX_PERCENT_LENGTH}
        selectTextOnFocus
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
      />
      <AppText weight="semibold" aria-hidden>
        %
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  focused: { borderColor: colors.accent },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    textAlign: 'right',
    fontFamily: FONT_FAMILIES.semibold,
  },
}));
