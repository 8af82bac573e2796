import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';

import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';
import { useFigureExplanation } from './useFigureExplanation';

interface ExplainedFigureProps {
  kind: FigureKind;
  /** The formatted figure. The accessibility label is "name of the figure, value". */
  value: string;
  /** A second figure inside the same control. Its explanation follows the first. */
  secondaryKind?: FigureKind;
  /** Other text inside the control. It is appended to the accessibility label. */
  caption?: string;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** Shows how a figure is calculated when the user taps it. */
export function ExplainedFigure({
  kind,
  value,
  secondaryKind,
  caption,
  style,
  children,
}: ExplainedFigureProps): ReactNode {
  const showExplanation = useFigureExplanation(kind, secondaryKind);
  const label = `${FIGURE_EXPLANATIONS[kind].title}, ${value}`;
  return (
    <Touchable
      aria-label={caption ? `${label}. ${caption}` : label}
      accessibilityHint="Explains this figure"
      hitSlop={SPACING.sm}
      onPress={showExplanation}
      style={style}
    >
      {children}
    </Touchable>
  );
}
