import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartTooltip } from '@/components/charts/ChartTooltip';
import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { RankedProject } from '@/domain/charts/roiRanking';
import { calculateCost, calculateProfit } from '@/domain/profit';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { BAR_HEIGHT, type RoiLayout } from './roiLayout';

interface RoiRowProps {
  project: RankedProject;
  layout: RoiLayout;
  showsBreakEven: boolean;
  /** Null hides the tooltip. */
  tooltipSide: 'above' | 'below' | null;
  onPress: () => void;
}

export function RoiRow({
  project,
  layout,
  showsBreakEven,
  tooltipSide,
  onPress,
}: RoiRowProps): ReactNode {
  const styles = useStyles();
  const { formatPercent, formatShortMoney } = useFormatter();
  const { name, roiPercent, breakEvenMinor } = project;
  const roiText = formatPercent(roiPercent);
  const breakEvenText = breakEvenMinor > 0 && `${formatShortMoney(breakEvenMinor)} to break even`;
  const profitText = `Profit ${formatShortMoney(calculateProfit(project), { signed: true })}`;
  const costText = `on a cost of ${formatShortMoney(calculateCost(project))}`;
  return (
    <View style={tooltipSide && styles.selected}>
      <Touchable
        aria-label={[`ROI of ${name}`, roiText, breakEvenText].filter(Boolean).join(', ')}
        accessibilityHint={`${profitText} ${costText}`}
        onPress={onPress}
        style={[
          styles.row,
          {
            height: layout.rowHeight,
            paddingTop: layout.textInset,
            alignItems: layout.textAlignment,
          },
        ]}
      >
        <AppText
          variant="label"
          weight="medium"
          numberOfLines={1}
          style={[styles.name, { maxWidth: layout.maxNameWidth }]}
        >
          {name}
        </AppText>
        <FittedText
          variant="label"
          fullSizeLength={7}
          color={roiPercent !== null && roiPercent < 0 ? 'negative' : 'text'}
          style={[styles.value, { maxWidth: layout.maxValueWidth }]}
        >
          {roiText}
        </FittedText>
        {showsBreakEven && breakEvenText && (
          <AppText variant="micro" color="textMuted" numberOfLines={1} style={styles.breakEven}>
            {breakEvenText}
          </AppText>
        )}
      </Touchable>
      {tooltipSide && (
        <ChartTooltip
          title={name}
          figures={[profitText]}
          notes={[costText]}
          style={styles[tooltipSide]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { zIndex: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { flexShrink: 1, paddingRight: SPACING.sm },
  value: { flexShrink: 0 },
  // The background hides the zero line behind the text.
  breakEven: {
    position: 'absolute',
    left: 0,
    top: '50%',
    marginTop: BAR_HEIGHT / 2 + SPACING.xs,
    maxWidth: '100%',
    paddingRight: SPACING.xs,
    backgroundColor: colors.cardBackground,
  },
  above: { position: 'absolute', right: 0, bottom: '100%' },
  below: { position: 'absolute', right: 0, top: '80%' },
}));
