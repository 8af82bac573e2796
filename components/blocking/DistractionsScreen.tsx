import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { FormLayout } from '@/components/form/FormLayout';
import { SPACING } from '@/constants/theme';
import { useFormHost } from '@/contexts/FormHostContext';

import {
  BLOCKING_NOTES,
  DISTRACTION_CONTENT,
  SCREEN_TIME_REQUIREMENTS,
} from './distractionContent';
import { ShieldIllustration } from './ShieldIllustration';
import { type DistractionPicker, useDistractionPicker } from './useDistractionPicker';

const MAX_MESSAGE_WIDTH = 340;

const ACTION_LABELS = {
  notRequested: 'Grant access',
  denied: 'Grant access',
  empty: 'Choose apps',
  selected: 'Change selection',
  unreachable: 'Try again',
};

function FooterButtons({ state, primaryAction }: DistractionPicker): ReactNode {
  const { closeForm } = useFormHost();
  const isComplete = state === 'selected' || state === 'unsupported';
  return (
    <>
      {state !== 'unsupported' && (
        <Button
          label={ACTION_LABELS[state]}
          variant={isComplete ? 'secondary' : 'primary'}
          isBusy={primaryAction.isPending}
          onPress={primaryAction.run}
        />
      )}
      {isComplete && <Button label="Done" onPress={closeForm} />}
    </>
  );
}

export function DistractionsScreen(): ReactNode {
  const { state, primaryAction } = useDistractionPicker();
  const { icon, tone, title, message } = DISTRACTION_CONTENT[state];
  const notes = state === 'unreachable' ? SCREEN_TIME_REQUIREMENTS : BLOCKING_NOTES;

  return (
    <FormLayout
      title="Distractions"
      footer={<FooterButtons state={state} primaryAction={primaryAction} />}
    >
      <View style={styles.summary}>
        <ShieldIllustration icon={icon} tone={tone} isLocked={state === 'selected'} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {state !== 'unsupported' && (
        <RowGroup>
          {notes.map((note) => (
            <ListRow
              key={note.label}
              label={note.label}
              detail={note.detail}
              leading={<IconTile icon={note.icon} />}
            />
          ))}
        </RowGroup>
      )}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: MAX_MESSAGE_WIDTH, alignSelf: 'center' },
});
