import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/common/Icon';
import { RADIUS, type Tone, TONES, TRANSITION_MS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const LOCK_STAGGER_MS = 50;

/** Generic apps around the shield. Offsets are in points from the centre. */
const APP_TILES: { icon: IconName; x: number; y: number; rotate: string }[] = [
  { icon: 'chatbubbles', x: -78, y: -56, rotate: '-10deg' },
  { icon: 'play', x: 78, y: -56, rotate: '10deg' },
  { icon: 'newspaper', x: -112, y: 0, rotate: '-4deg' },
  { icon: 'game-controller', x: 112, y: 0, rotate: '4deg' },
  { icon: 'heart', x: -78, y: 56, rotate: '8deg' },
  { icon: 'mail', x: 78, y: 56, rotate: '-8deg' },
];

interface ShieldIllustrationProps {
  icon: IconName;
  tone: Tone;
  /** Puts a padlock on each app. */
  isLocked: boolean;
}

export function ShieldIllustration({ icon, tone, isLocked }: ShieldIllustrationProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Animated.View
          key={icon}
          entering={ZoomIn.duration(TRANSITION_MS)}
          style={[styles.shield, { backgroundColor: colors[foreground] }]}
        >
          <Icon name={icon} size={38} color="textOnAccent" />
        </Animated.View>
      </View>
      {APP_TILES.map(({ icon: appIcon, x, y, rotate }, index) => (
        <View
          key={appIcon}
          style={[styles.app, { transform: [{ translateX: x }, { translateY: y }, { rotate }] }]}
        >
          <Icon name={appIcon} color="textMuted" />
          {isLocked && (
            <Animated.View
              entering={ZoomIn.duration(TRANSITION_MS).delay(index * LOCK_STAGGER_MS)}
              style={styles.lock}
            >
              <Icon name="lock-closed" size={10} color="textOnAccent" />
            </Animated.View>
          )}
        </View>
      ))}
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  illustration: { ...CENTERED, height: 176 },
  circle: { ...CENTERED, width: 128, height: 128, borderRadius: RADIUS.round },
  shield: { ...CENTERED, width: 76, height: 76, borderRadius: RADIUS.sheet },
  app: {
    ...CENTERED,
    position: 'absolute',
    width: 42,
    height: 42,
    borderRadius: RADIUS.control,
    backgroundColor: colors.navigationBackground,
    boxShadow: shadows.control,
  },
  lock: {
    ...CENTERED,
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
    backgroundColor: colors.positive,
  },
}));
