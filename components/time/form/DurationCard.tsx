import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { Card } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { RADIUS, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { parseDurationInput } from '@/domain/durationInput';
import { calculateTimeCost } from '@/domain/timeCost';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { formatDuration } from '@/utils/durationFormat';
import { preventLineBreaks } from '@/utils/noBreakText';

import { DURATION_INPUT_PROPS, type EntryFormControl } from './fieldProps';

const FORMAT_HINT = '1h30, 90m or 1:30';
/** The input's width fits "24h 00m" up to this scale, which exceeds body text at 200 %. */
const MAX_INPUT_FONT_SCALE = 1.3;

interface DurationCardProps {
  control: EntryFormControl;
  durationMs: number;
  hourlyRateMinor: number;
  /** The error of the end. It shows here while a typed duration sets the end. */
  endMessage: string | undefined;
}

/** The live duration, which can also be typed, above the live cost. */
export function DurationCard({
  control,
  durationMs,
  hourlyRateMinor,
  endMessage,
}: DurationCardProps): ReactNode {
  const styles = useStyles();
  const { formatMoney, formatShortMoney } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'durationText' });
  const costText = formatMoney(calculateTimeCost(durationMs, hourlyRateMinor));
  const errorMessage = value === null ? undefined : (error?.message ?? endMessage);

  function handleBlur(): void {
    setIsFocused(false);
    // "1,5h" becomes "1h 30m". Text that formatting would round stays as typed.
    const text = formatDuration(durationMs);
    if (value !== null && parseDurationInput(value) === parseDurationInput(text)) onChange(text);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted" isCentered aria-hidden>
        {isFocused && !errorMessage ? `Duration, like ${FORMAT_HINT}` : 'Duration'}
      </AppText>
      <AppTextInput
        {...DURATION_INPUT_PROPS}
        ref={ref}
        aria-label="Duration"
        accessibilityHint={errorMessage ?? `Sets the end. Type ${FORMAT_HINT}`}
        value={value ?? formatDuration(durationMs)}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        style={[
          styles.input,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      />
      <FieldError message={errorMessage} />
      <AppText variant="caption" color="textMuted" isCentered isTabular>
        {`${costText} at ${formatShortMoney(hourlyRateMinor)} ${preventLineBreaks('an hour')}`}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
  input: {
    width: 230,
    minHeight: 56,
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: colors.screenBackground,
    backgroundColor: colors.screenBackground,
    fontFamily: TEXT_STYLES.headline.fontFamily,
    fontSize: TEXT_STYLES.headline.fontSize,
    letterSpacing: TEXT_STYLES.headline.letterSpacing,
    textAlign: 'center',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
}));
