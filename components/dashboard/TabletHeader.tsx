import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFontScale, useLayoutSize } from '@/hooks/useLayout';

import { NEW_PROJECT_ACTION } from './newProjectAction';
import { PERIOD_OPTIONS, type PeriodSelectionProps } from './periodOptions';
import { TodayCaption } from './TodayCaption';

/** The width of the period control at the default text size. */
const PERIOD_CONTROL_WIDTH = 324;

interface TabletHeaderProps extends PeriodSelectionProps {
  hasControls: boolean;
}

export function TabletHeader({
  hasControls,
  period,
  onPeriodChange,
}: TabletHeaderProps): ReactNode {
  const styles = useStyles();
  const isWide = useLayoutSize() === 'wide';
  const headerFontScale = Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
  return (
    <ScreenHeader title="Dashboard" subtitle={<TodayCaption />}>
      {hasControls && (
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={onPeriodChange}
          style={[styles.periods, { width: PERIOD_CONTROL_WIDTH * headerFontScale }]}
        />
      )}
      {hasControls && isWide && (
        <Button {...NEW_PROJECT_ACTION} variant="secondary" style={styles.newProject} />
      )}
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  periods: { flexShrink: 1 },
  newProject: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
}));
