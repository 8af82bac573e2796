import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const CARD_WIDTH = 250;
const CARD_HEIGHT = 138;
const TREND_PATH = 'M18 102 L78 114 L110 100 L140 103 L172 86 L201 90 L230 64';

/** A stack of project cards with a rising profit line. */
export function FirstLaunchIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={styles.backCard} />
      <Card style={styles.frontCard}>
        <Svg width={CARD_WIDTH} height={CARD_HEIGHT}>
          <Rect x={64} y={22} width={96} height={10} rx={5} fill={colors.divider} />
          <Rect x={64} y={39} width={60} height={9} rx={4.5} fill={colors.controlBackground} />
          <Path d={`${TREND_PATH} V122 H18 Z`} fill={colors.accent} fillOpacity={0.1} />
          <Path
            d={TREND_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={230} cy={64} r={4.5} fill={colors.accent} />
        </Svg>
        <View style={styles.tile}>
          <IconTile icon="rocket-outline" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', paddingTop: SPACING.lg, marginBottom: SPACING.md },
  backCard: { position: 'absolute', top: 0, width: 200, height: 80, opacity: 0.6 },
  frontCard: { padding: 0 },
  tile: { position: 'absolute', top: SPACING.lg, left: SPACING.lg },
});
