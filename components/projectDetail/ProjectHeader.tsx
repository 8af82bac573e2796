import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/common/ColorDot';
import { FittedText } from '@/components/common/FittedText';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { QuickStartButton } from '@/components/tracker/QuickStartButton';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';
import { getEffectiveRate } from '@/domain/project';
import { useSettings } from '@/hooks/useSettings';

import { ProjectMenu } from './ProjectMenu';

export function ProjectHeader(): ReactNode {
  const { project } = useProjectDetail();
  const { formatShortMoney } = useFormatter();
  const rateMinor = getEffectiveRate(project, useSettings());
  const subtitle = (
    <View style={styles.subtitle}>
      <ColorDot color={project.color} />
      <FittedText
        variant="caption"
        fullSizeLength={16}
        color="textMuted"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.rate}
      >
        {`${formatShortMoney(rateMinor)} an hour`}
      </FittedText>
    </View>
  );

  return (
    <ScreenHeader title={project.name} subtitle={subtitle} hasBackButton>
      {project.status === 'active' && <QuickStartButton project={project} variant="outlined" />}
      <ProjectMenu />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rate: { flexShrink: 1 },
});
