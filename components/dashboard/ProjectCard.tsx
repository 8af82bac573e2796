import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { FittedText } from '@/components/common/FittedText';
import { Icon } from '@/components/common/Icon';
import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { Touchable } from '@/components/common/Touchable';
import { FigureRow } from '@/components/figures/FigureRow';
import { RoiBadge } from '@/components/figures/RoiBadge';
import { QuickStartButton } from '@/components/tracker/QuickStartButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatter, useToday } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DashboardPeriod, ProjectOverview } from '@/database/dashboard';
import { calculateCost, calculateProfit, calculateRoiPercent } from '@/domain/profit';
import { useIsLargeText, useLayoutSize } from '@/hooks/useLayout';
import { getProjectColors } from '@/utils/projectColors';

import { describeProgress, formatLatestRelease } from './projectCardLabels';
import { ProjectProgress } from './ProjectProgress';
import { Sparkline } from './Sparkline';

const SPARKLINE_WIDTHS = { compact: 80, medium: 68, wide: 110 };

interface ProjectCardProps {
  overview: ProjectOverview;
  period: DashboardPeriod;
}

export function ProjectCard({ overview, period }: ProjectCardProps): ReactNode {
  const { project, totals, cumulativeProfitsMinor, latestRelease } = overview;
  const today = useToday();
  const formatter = useFormatter();
  const sparklineWidth = SPARKLINE_WIDTHS[useLayoutSize()];
  const hasMonogram = !useIsLargeText();
  const { solid: color } = getProjectColors(project.color, useTheme());

  const profitMinor = calculateProfit(totals);
  const profitText = formatter.formatShortMoney(profitMinor, { signed: true });
  const roiPercent = calculateRoiPercent(totals);
  const releaseText = formatLatestRelease(latestRelease, today, formatter);
  const progress = describeProgress(overview, period, formatter);
  const figures = [
    { label: 'Time', value: formatter.formatTotalDuration(totals.durationMs) },
    { label: 'Cost', value: formatter.formatShortMoney(calculateCost(totals)) },
    { label: 'Income', value: formatter.formatShortMoney(totals.incomeMinor) },
  ];
  const accessibilityLabel = [
    project.name,
    releaseText,
    `Profit ${profitText}`,
    `ROI ${formatter.formatPercent(roiPercent)}`,
    ...figures.map(({ label, value }) => `${label} ${value}`),
    ...(progress ? [progress.label] : []),
  ].join(', ');

  return (
    <View style={styles.fill}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => router.navigate(`/projects/${project.id}?period=${period}`)}
        style={styles.fill}
      >
        <Card style={styles.fill}>
          <View style={[styles.header, hasMonogram && styles.monogramInset]}>
            <AppText variant="heading" numberOfLines={2}>
              {project.name}
            </AppText>
            <View style={styles.release}>
              <Icon name="rocket-outline" size={13} color="textMuted" />
              <AppText variant="caption" color="textMuted" style={styles.texts}>
                {releaseText}
              </AppText>
            </View>
          </View>
          <View style={styles.trend}>
            <View style={styles.texts}>
              <AppText variant="caption" color="textMuted">
                Profit
              </AppText>
              <View style={styles.profit}>
                <FittedText
                  variant="title"
                  fullSizeLength={11}
                  color={profitMinor < 0 ? 'negative' : 'text'}
                >
                  {profitText}
                </FittedText>
                <RoiBadge roiPercent={roiPercent} />
              </View>
            </View>
            <Animated.View key={period} entering={FadeIn}>
              <Sparkline values={cumulativeProfitsMinor} width={sparklineWidth} color={color} />
            </Animated.View>
          </View>
          <Divider />
          <FigureRow figures={figures} />
          {progress && <ProjectProgress progress={progress} color={color} />}
        </Card>
      </Touchable>
      {hasMonogram && (
        <View style={styles.monogram}>
          <ProjectMonogram project={project} size={MIN_TOUCH_SIZE} />
        </View>
      )}
      <View style={styles.quickStart}>
        <QuickStartButton project={project} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: MIN_TOUCH_SIZE + SPACING.sm,
  },
  monogramInset: { paddingLeft: MIN_TOUCH_SIZE + SPACING.md },
  texts: { flex: 1 },
  release: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  trend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: -2 },
  profit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // These overlay the card's button, so that it contains only the text of its accessibility label
  // and no nested control.
  monogram: { position: 'absolute', top: SPACING.lg, left: SPACING.lg, pointerEvents: 'none' },
  quickStart: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
