import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/theme';
import { SheetContext } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

// The library declares its props with the types of an older React Native.
const SheetTextInput = BottomSheetTextInput as ComponentType<AppTextInputProps>;

/** A themed text input without a frame. Inside a sheet, it keeps the sheet above the keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: it moves the text of a single-line input off centre on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
}));
