import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupSection } from '@/components/backup/BackupSection';
import { EraseSection } from '@/components/backup/EraseSection';
import { BlockingSection } from '@/components/blocking/BlockingSection';
import { Grid } from '@/components/common/Grid';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CsvSection } from '@/components/csv/CsvSection';
import { SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayout';

import { AboutSection } from './AboutSection';
import { RateSection } from './RateSection';
import { TrackingSection } from './TrackingSection';

const SECTION_GAP = 20;

function SectionColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.column}>
      {Children.map(children, (section) => (
        <View style={styles.section}>{section}</View>
      ))}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const layoutSize = useLayoutSize();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Settings" hasBackButton={layoutSize === 'compact'} />}
    >
      <Grid columnCount={layoutSize === 'wide' ? 2 : 1} gap={SECTION_GAP}>
        <SectionColumn>
          <RateSection />
          <TrackingSection />
          <BlockingSection />
        </SectionColumn>
        <SectionColumn>
          <BackupSection />
          <CsvSection />
          <AboutSection />
          <EraseSection />
        </SectionColumn>
      </Grid>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SECTION_GAP },
  section: { gap: SPACING.sm },
});
