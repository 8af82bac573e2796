import { type ReactNode, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, type TextInputInstance, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { FieldError } from '@/components/common/FieldError';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { TransactionFormValues } from '@/domain/transactionForm';

const FULL_FONT_SIZE = 46;
/** The number of characters that fit on the narrowest phone. Longer text is scaled down. */
const FULL_SIZE_LENGTH = 9;
const FIELD_HEIGHT = 64;
const MAX_AMOUNT_LENGTH = 20;
const PLACEHOLDER = '0';

interface AmountFieldProps {
  autoFocus: boolean;
  onSubmitEditing: () => void;
}

/** The large centred amount. It is already larger than body text at 200 %, so it does not scale. */
export function AmountField(inputProps: AmountFieldProps): ReactNode {
  const { currencySymbol } = useFormatter();
  const { field, fieldState } = useController<TransactionFormValues, 'amount'>({ name: 'amount' });
  const inputRef = useRef<TextInputInstance>(null);
  const scale = Math.min(1, FULL_SIZE_LENGTH / (field.value.length + currencySymbol.length));
  const fontStyle = { fontSize: FULL_FONT_SIZE * scale };

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.row}
      >
        <AppText variant="screenTitle" color="textMuted" allowFontScaling={false} aria-hidden>
          {currencySymbol}
        </AppText>
        <View>
          <AppText allowFontScaling={false} aria-hidden style={[styles.sizer, fontStyle]}>
            {field.value || PLACEHOLDER}
          </AppText>
          <AppTextInput
            {...inputProps}
            ref={(input) => {
              inputRef.current = input;
              field.ref(input);
            }}
            aria-label="Amount"
            accessibilityHint={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            maxLength={MAX_AMOUNT_LENGTH}
            returnKeyType="next"
            submitBehavior="submit"
            allowFontScaling={false}
            style={[styles.input, fontStyle]}
          />
        </View>
      </Pressable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

// An invisible copy of the text gives the input its width. Its padding leaves room for the next
// digit, which the input draws before the layout changes; the row's padding restores the centring.
const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: -SPACING.lg,
    paddingLeft: SPACING.xxl,
  },
  sizer: {
    opacity: 0,
    height: FIELD_HEIGHT,
    paddingRight: SPACING.xxl,
    fontFamily: FONT_FAMILIES.bold,
  },
  input: { position: 'absolute', width: '100%', height: '100%', fontFamily: FONT_FAMILIES.bold },
});
