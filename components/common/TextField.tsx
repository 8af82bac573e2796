import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  /** Shown before the input, such as a currency symbol. */
  prefix?: string;
  /** Shown after the input, such as "an hour". */
  suffix?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  prefix,
  suffix,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        <AppText variant="caption" color="textMuted" aria-hidden>
          {label}
        </AppText>
        <View style={styles.inputRow}>
          {prefix !== undefined && <AppText color="textMuted">{prefix}</AppText>}
          <AppTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
          {suffix !== undefined && <AppText color="textMuted">{suffix}</AppText>}
        </View>
      </View>
      <FieldError message={error} style={styles.footnote} />
      {hint !== undefined && !hasError && (
        <AppText variant="caption" weight="regular" color="textMuted" style={styles.footnote}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    paddingHorizontal: SPACING.lg - 1,
    paddingTop: 10,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: -6 },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
  multiline: {
    minHeight: 72,
    maxHeight: 200,
    marginVertical: 10,
    paddingTop: 0,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
  footnote: { paddingHorizontal: SPACING.xs },
}));
