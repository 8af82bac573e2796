import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FittedText } from '@/components/common/FittedText';
import { useFormatter } from '@/contexts/LocaleContext';

import { ExplainedFigure } from './ExplainedFigure';
import type { FigureKind } from './figureExplanations';

interface HeadlineAmountProps {
  kind: FigureKind;
  amountMinor: number;
  /** Always shows the decimals. */
  isExact?: boolean;
}

/** The large signed amount at the top of a summary. */
export function HeadlineAmount({ kind, amountMinor, isExact }: HeadlineAmountProps): ReactNode {
  const { formatMoney, formatShortMoney } = useFormatter();
  const formatAmount = isExact ? formatMoney : formatShortMoney;
  const amountText = formatAmount(amountMinor, { signed: true });
  return (
    <ExplainedFigure kind={kind} value={amountText} style={styles.amount}>
      <FittedText
        variant="headline"
        fullSizeLength={11}
        color={amountMinor < 0 ? 'negative' : 'text'}
      >
        {amountText}
      </FittedText>
    </ExplainedFigure>
  );
}

const styles = StyleSheet.create({
  amount: { alignSelf: 'flex-start', maxWidth: '100%' },
});
