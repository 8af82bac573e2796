import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateTimeRow } from '@/components/common/DateRow';
import { RowGroup } from '@/components/common/RowGroup';
import { TextField } from '@/components/common/TextField';
import {
  type EntrySpan,
  findSpanError,
  getEntryDurationMs,
  type SpanMessages,
} from '@/domain/timeEntry';
import { formatDuration } from '@/utils/durationFormat';

import { DURATION_INPUT_PROPS, type EntryFormControl } from './fieldProps';

interface SpanFieldsProps {
  control: EntryFormControl;
  /** The span with the typed durations applied. */
  span: EntrySpan;
  messages: SpanMessages | null;
  isNewEntry: boolean;
  hasPausedField: boolean;
}

/** Start, end and paused time. Their errors show at once, without a submit. */
export function SpanFields({
  control,
  span,
  messages,
  isNewEntry,
  hasPausedField,
}: SpanFieldsProps): ReactNode {
  const start = useController({ control, name: 'startMs' });
  const end = useController({ control, name: 'endMs' });
  const duration = useController({ control, name: 'durationText' });
  const paused = useController({ control, name: 'pausedText' });
  const hasTypedDuration = duration.field.value !== null;

  function changeStart(startMs: number): void {
    // A default end that the new start would make invalid follows the start instead.
    const hasDefaultEnd = isNewEntry && !end.fieldState.isDirty && !hasTypedDuration;
    if (hasDefaultEnd && findSpanError({ ...span, startMs })) {
      duration.field.onChange(formatDuration(getEntryDurationMs(span)));
    }
    start.field.onChange(startMs);
  }

  function changeEnd(endMs: number): void {
    duration.field.onChange(null);
    end.field.onChange(endMs);
  }

  return (
    <>
      <RowGroup>
        <DateTimeRow
          label="Start"
          value={span.startMs}
          error={messages?.startMs}
          onChange={changeStart}
        />
        <DateTimeRow
          label="End"
          value={span.endMs}
          error={hasTypedDuration ? undefined : messages?.endMs}
          onChange={changeEnd}
        />
      </RowGroup>
      {hasPausedField && (
        <TextField
          {...DURATION_INPUT_PROPS}
          label="Paused time"
          hint="Not counted in the duration or the cost."
          value={paused.field.value ?? formatDuration(span.pausedMs)}
          error={paused.fieldState.error?.message ?? messages?.pausedMs}
          onChangeText={paused.field.onChange}
        />
      )}
    </>
  );
}
