import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import {
  MAX_HEADER_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TRANSITION_MS,
} from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { playHaptic } from '@/utils/feedback/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: ViewProps['style'];
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() => withTiming(selectedIndex, { duration: TRANSITION_MS }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbIndex.get() * segmentWidth }],
  }));

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.thumb, { width: Math.max(0, segmentWidth - 2 * THUMB_INSET) }, thumbStyle]}
      />
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.label}
          onPress={() => selectValue(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            color={option.value === value ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlBackground,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: RADIUS.control - THUMB_INSET,
    backgroundColor: colors.selectedControlBackground,
    boxShadow: shadows.control,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
}));
