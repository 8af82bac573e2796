import { type ReactNode, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, type TextInputInstance, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { FieldError } from '@/components/common/FieldError';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useDeviceLocale, useFormatter } from '@/contexts/LocaleContext';
import { createAmountInputSchema } from '@/domain/money';
import type { TransactionFormValues } from '@/domain/transactionForm';
import { createThemedStyles } from '@/hooks/createThemedStyles';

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
  const styles = useStyles();
  const { currencySymbol, formatMoney } = useFormatter();
  const { decimalSeparator } = useDeviceLocale();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController<TransactionFormValues, 'amount'>({ name: 'amount' });
  const inputRef = useRef<TextInputInstance>(null);
  const amountMinor = createAmountInputSchema(decimalSeparator).safeParse(field.value).data;
  const isFormatted = !isFocused && amountMinor !== undefined;
  const text = isFormatted
    ? formatMoney(amountMinor).replace(currencySymbol, '').trim()
    : field.value;
  const scale = Math.min(1, FULL_SIZE_LENGTH / (text.length + currencySymbol.length));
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
          <View aria-hidden style={[styles.cover, !isFormatted && styles.invisible]}>
            <AppText allowFontScaling={false} weight="bold" style={[styles.coverText, fontStyle]}>
              {text || PLACEHOLDER}
            </AppText>
          </View>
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
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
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

// The cover gives the input its width, and shows the formatted amount while the input is unfocused.
// Its padding leaves room for the next digit, which the input draws before the layout changes; the
// row's padding restores the centring.
const useStyles = createThemedStyles(({ colors }) => ({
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
  cover: {
    zIndex: 1,
    paddingRight: SPACING.xxl,
    backgroundColor: colors.screenBackground,
    pointerEvents: 'none',
  },
  invisible: { opacity: 0 },
  coverText: { lineHeight: FIELD_HEIGHT },
  input: { position: 'absolute', width: '100%', height: '100%', fontFamily: FONT_FAMILIES.bold },
}));
