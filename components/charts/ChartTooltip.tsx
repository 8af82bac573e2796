import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { ChartText } from './ChartText';

export interface TooltipContent {
  title: string;
  /** One emphasised line each. */
  figures: string[];
  notes: string[];
}

export function ChartTooltip({
  title,
  figures,
  notes,
  style,
}: TooltipContent & Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tooltip" style={[styles.tooltip, style]}>
      <ChartText color="textOnAccent">{title}</ChartText>
      {figures.map((figure) => (
        <ChartText
          key={figure}
          variant="caption"
          weight="bold"
          color="textOnAccent"
          numberOfLines={2}
        >
          {figure}
        </ChartText>
      ))}
      {notes.map((note, index) => (
        <ChartText key={index} color="textOnAccent" ellipsizeMode="middle">
          {note}
        </ChartText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tooltip: {
    maxWidth: '72%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
}));
