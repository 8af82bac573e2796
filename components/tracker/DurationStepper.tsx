import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { MAX_PLANNED_MINUTES, MIN_PLANNED_MINUTES } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useFormatter } from '@/contexts/LocaleContext';
import { useClock } from '@/hooks/useClock';
import { playHaptic } from '@/utils/feedback/haptics';

const STEP_MINUTES = 5;
const PRESET_MINUTES = [25, 50, 90, 120];

interface DurationStepperProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

function EndTime({ minutes }: { minutes: number }): ReactNode {
  const { formatTime } = useFormatter();
  const nowMs = useClock(0, MINUTE_MS);
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      Ends at {formatTime(nowMs + minutes * MINUTE_MS)}
    </AppText>
  );
}

/** Chooses the planned duration of a session. */
export function DurationStepper({ minutes, onChange }: DurationStepperProps): ReactNode {
  function changeMinutes(nextMinutes: number): void {
    playHaptic('selection');
    onChange(nextMinutes);
  }

  return (
    <Card>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={`${STEP_MINUTES} minutes shorter`}
          isDisabled={minutes <= MIN_PLANNED_MINUTES}
          onPress={() => changeMinutes(minutes - STEP_MINUTES)}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <AppText variant="headline" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {minutes} min
          </AppText>
          <EndTime minutes={minutes} />
        </View>
        <IconButton
          icon="add"
          label={`${STEP_MINUTES} minutes longer`}
          isDisabled={minutes >= MAX_PLANNED_MINUTES}
          onPress={() => changeMinutes(minutes + STEP_MINUTES)}
        />
      </View>
      <View role="radiogroup" aria-label="Duration" style={styles.presets}>
        {PRESET_MINUTES.map((presetMinutes) => (
          <Chip
            key={presetMinutes}
            label={String(presetMinutes)}
            accessibilityLabel={`${presetMinutes} minutes`}
            isSelected={presetMinutes === minutes}
            onPress={() => changeMinutes(presetMinutes)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
