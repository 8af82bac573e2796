import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DateTimeRow } from '@/components/common/DateRow';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RowGroup } from '@/components/common/RowGroup';
import { FigureRow } from '@/components/figures/FigureRow';
import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import type { SheetRequest } from '@/contexts/TrackerSheetsContext';
import type { LiveTimer } from '@/domain/liveTracker';
import { getEffectiveRate } from '@/domain/project';
import { calculateTimeCost } from '@/domain/timeCost';
import { findStopError, getElapsedMs } from '@/domain/timer';
import { useAction } from '@/hooks/useAction';
import { useClock } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { stopTimer } from '@/services/timer';
import { formatDuration } from '@/utils/durationFormat';
import { NO_VALUE } from '@/utils/numberFormat';

import { reportSavedTime } from './reportSavedTime';

interface StopAtFormProps {
  tracker: LiveTimer;
  onStopped: () => void;
}

function StopAtForm({ tracker, onStopped }: StopAtFormProps): ReactNode {
  const { timer, project } = tracker;
  const services = useServices();
  const { formatDateTime, formatMoney } = useFormatter();
  const rateMinor = getEffectiveRate(project, useSettings());
  const nowMs = useClock(0, MINUTE_MS);
  const [endMs, setEndMs] = useState(Math.min(nowMs, timer.startMs + MAX_ENTRY_SPAN_MS));
  const errorMessage = findStopError(timer, endMs, nowMs);
  const isValid = errorMessage === null;
  const durationMs = getElapsedMs(timer, endMs);
  const costMinor = calculateTimeCost(durationMs, rateMinor);

  const stopAction = useAction('Couldn’t save your time', async () => {
    await stopTimer(services, timer.id, endMs);
    reportSavedTime(durationMs);
    onStopped();
  });

  return (
    <>
      <AppText color="textMuted">When did you stop working on {project.name}?</AppText>
      <RowGroup>
        <ListRow label="Start" value={formatDateTime(timer.startMs)} />
        <DateTimeRow
          label="End"
          value={endMs}
          error={errorMessage ?? undefined}
          onChange={setEndMs}
        />
      </RowGroup>
      <Card>
        <FigureRow
          figures={[
            { label: 'Duration', value: isValid ? formatDuration(durationMs) : NO_VALUE },
            { label: 'Cost', value: isValid ? formatMoney(costMinor) : NO_VALUE },
          ]}
        />
      </Card>
      <Button label="Stop and save" isDisabled={!isValid} onPress={stopAction.run} />
    </>
  );
}

/** Stops the running timer at an earlier time. */
export function StopAtSheet({ request }: { request: SheetRequest<LiveTimer> }): ReactNode {
  return (
    <Sheet isOpen={request.isOpen} title="Set the end time" onClose={request.close}>
      <StopAtForm tracker={request.input} onStopped={request.close} />
    </Sheet>
  );
}
