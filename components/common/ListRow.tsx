import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** A longer value moves below a label that it does not fit beside. A shorter one wraps the label. */
const MAX_INLINE_VALUE_LENGTH = 8;

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  ref?: Ref<ViewInstance>;
  label: string;
  labelColor?: ColorName;
  /** A second line below the label. */
  detail?: string;
  /** The current value, at the right. */
  value?: string;
  valueProjectColor?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
  error?: string;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A row of a `RowGroup`, in forms, settings and sheets. */
export function ListRow({
  ref,
  label,
  labelColor = 'text',
  detail,
  value,
  valueProjectColor,
  leading,
  trailing,
  error,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const description = detail ? `${label}. ${detail}` : label;
  const hasChevron = onPress !== undefined && trailing === undefined;
  const isLargeText = useIsLargeText();
  const isValueLong = value !== undefined && value.length > MAX_INLINE_VALUE_LENGTH;
  const inlineStyle = [styles.inlineTexts, isValueLong && styles.wrappingTexts];
  const content = (
    <>
      {leading}
      <View style={[styles.texts, !isLargeText && inlineStyle]}>
        <View style={styles.labels}>
          <AppText weight="medium" color={labelColor}>
            {label}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <View style={styles.value}>
            {valueProjectColor && <ColorDot color={valueProjectColor} />}
            <AppText color="textMuted" numberOfLines={2} style={styles.valueText}>
              {value}
            </AppText>
          </View>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={16} color="textMuted" /> : trailing}
    </>
  );

  return (
    <View ref={ref}>
      {onPress ? (
        <Touchable
          aria-label={value ? `${description}, ${value}` : description}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.row}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  wrappingTexts: { flexWrap: 'wrap' },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  labels: { flexShrink: 1, maxWidth: '100%' },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueText: { flexShrink: 1 },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
