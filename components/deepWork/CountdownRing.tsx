import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { HOUR_MS, SECOND_MS } from '@/constants/time';
import { useFormatter } from '@/contexts/LocaleContext';
import {
  type DeepWorkSession,
  getPlannedEndMs,
  getPlannedMs,
  getRemainingMs,
} from '@/domain/deepWork';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import { formatCountdown } from '@/utils/durationFormat';

import { ProgressRing } from './ProgressRing';

// Proportions of the ring's diameter.
const STROKE_RATIO = 0.04;
const FONT_RATIO = 0.22;
const FONT_RATIO_WITH_HOURS = 0.18;

const MIN_SIZE_FOR_LARGE_CAPTION = 280;
/** The ring does not grow with the system text size. */
const MAX_CAPTION_FONT_SCALE = 1.4;

interface CountdownRingProps {
  session: DeepWorkSession;
  size: number;
}

export function CountdownRing({ session, size }: CountdownRingProps): ReactNode {
  const { formatTime } = useFormatter();
  const plannedEndMs = getPlannedEndMs(session);
  const remainingMs = getRemainingMs(session, useClock(plannedEndMs));
  const isPaused = session.state === 'paused';
  const showsHours = remainingMs > HOUR_MS - SECOND_MS;
  const fontSize = size * (showsHours ? FONT_RATIO_WITH_HOURS : FONT_RATIO);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const endText = `${remainingMs > 0 ? 'ends' : 'ended'} ${formatTime(plannedEndMs)}`;

  return (
    <ProgressRing
      size={size}
      strokeWidth={size * STROKE_RATIO}
      fraction={remainingMs / getPlannedMs(session)}
      color={isPaused ? 'textMuted' : 'trackerAccent'}
    >
      <AppText
        role="timer"
        variant="headline"
        weight="semibold"
        color={isPaused ? 'textMuted' : 'text'}
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {formatCountdown(remainingMs)}
      </AppText>
      <AppText
        variant={size >= MIN_SIZE_FOR_LARGE_CAPTION ? 'label' : 'caption'}
        weight="medium"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      >
        {`of ${session.plannedMinutes} min${separator}${isPaused ? 'paused' : endText}`}
      </AppText>
    </ProgressRing>
  );
}
