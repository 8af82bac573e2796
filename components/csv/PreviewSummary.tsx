import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DefaultRateSheet } from '@/components/settings/DefaultRateSheet';
import { SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';
import type { ImportPreview } from '@/services/csv/importTime';

import { ImportTotalsCard } from './ImportTotalsCard';

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { defaultHourlyRateMinor } = useSettings();
  const rateSheet = useDisclosure();
  const { entries, duplicates, totals } = preview;
  const needsDefaultRate =
    defaultHourlyRateMinor === 0 && entries.some(({ project }) => project.hourlyRateMinor === null);

  if (entries.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <AppText role="heading" variant="title">
          Nothing to import
        </AppText>
        <AppText color="textMuted">
          {duplicates.length > 0
            ? 'You already have the entries in this file.'
            : 'No row is a valid entry. See why they were rejected, and check the columns below.'}
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <ImportTotalsCard caption="Ready to import" totals={totals}>
        {needsDefaultRate && (
          <Notice
            tone="warning"
            message="Set your hourly rate first, or these hours will cost nothing."
            onPress={rateSheet.open}
          />
        )}
      </ImportTotalsCard>
      <DefaultRateSheet isOpen={rateSheet.isOpen} onClose={rateSheet.close} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: SPACING.xs },
});
