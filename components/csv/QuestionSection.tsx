import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { OptionList } from '@/components/common/OptionList';
import { SPACING } from '@/constants/theme';
import type { ImportOptions, ImportQuestion } from '@/domain/csv/fileConventions';

import { DATE_ORDER_OPTIONS, DURATION_UNIT_OPTIONS } from './importChoices';

const TITLES: Record<ImportQuestion['kind'], string> = {
  mapping: 'Which column is which?',
  dateOrder: 'How are dates written?',
  durationUnit: 'Hours, minutes or seconds?',
};

interface QuestionSectionProps {
  question: ImportQuestion;
  onAnswer: (answer: Partial<ImportOptions>) => void;
}

/** Replaces the preview until the user has set an option that cannot be detected from the file. */
export function QuestionSection({ question, onAnswer }: QuestionSectionProps): ReactNode {
  return (
    <>
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="title">
          {TITLES[question.kind]}
        </AppText>
        <AppText color="textMuted">{question.message}</AppText>
      </View>
      {question.kind === 'dateOrder' && (
        <OptionList
          options={DATE_ORDER_OPTIONS.filter(({ value }) => question.dateOrders.includes(value))}
          value={undefined}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      )}
      {question.kind === 'durationUnit' && (
        <OptionList
          options={DURATION_UNIT_OPTIONS}
          value={undefined}
          onChange={(durationUnit) => onAnswer({ durationUnit })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
