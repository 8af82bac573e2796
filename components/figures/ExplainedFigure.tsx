import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';

import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';
import { useFigureExplanation } from './useFigureExplanation';

const HINT = 'Explains this figure';

interface ExplainedFigureProps {
  kind: FigureKind;
  /** The formatted figure. The accessibility label is "name of the figure, value". */
  value: string;
  /** A second figure inside the same control. Its explanation follows the first. */
  secondaryKind?: FigureKind;
  /** Other text inside the control, which screen readers announce after the label. */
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
  return (
    <Touchable
      aria-label={`${FIGURE_EXPLANATIONS[kind].title}, ${value}`}
      accessibilityHint={caption ? `${caption}. ${HINT}` : HINT}
      hitSlop={SPACING.sm}
      onPress={showExplanation}
      style={style}
    >
      {children}
    </Touchable>
  );
}
