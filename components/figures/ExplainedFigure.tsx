import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';

import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';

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
  const showDialog = useDialog();
  const { title } = FIGURE_EXPLANATIONS[kind];
  const message = (secondaryKind ? [kind, secondaryKind] : [kind])
    .map((explainedKind) => FIGURE_EXPLANATIONS[explainedKind].message)
    .join('\n\n');
  return (
    <Touchable
      aria-label={`${title}, ${value}`}
      accessibilityHint={caption ? `${caption}. ${HINT}` : HINT}
      hitSlop={SPACING.sm}
      onPress={() => showDialog({ title, message, actions: [], cancelLabel: 'Got it' })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
