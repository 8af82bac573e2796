import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';

import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';

interface ExplainedFigureProps {
  kind: FigureKind;
  /** The formatted figure. The accessibility label is "name of the figure, value". */
  value: string;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** Shows how a figure is calculated when the user taps it. */
export function ExplainedFigure({ kind, value, style, children }: ExplainedFigureProps): ReactNode {
  const showDialog = useDialog();
  const explanation = FIGURE_EXPLANATIONS[kind];
  return (
    <Touchable
      aria-label={`${explanation.title}, ${value}`}
      accessibilityHint="Explains this figure"
      hitSlop={SPACING.sm}
      onPress={() => showDialog({ ...explanation, actions: [], cancelLabel: 'Got it' })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
