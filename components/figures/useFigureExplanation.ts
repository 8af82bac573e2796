import { useDialog } from '@/contexts/DialogContext';

import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';

/** Returns a function that shows the explanation of `kind`, then that of `secondaryKind`. */
export function useFigureExplanation(kind: FigureKind, secondaryKind?: FigureKind): () => void {
  const showDialog = useDialog();
  const { title } = FIGURE_EXPLANATIONS[kind];
  const message = (secondaryKind ? [kind, secondaryKind] : [kind])
    .map((explainedKind) => FIGURE_EXPLANATIONS[explainedKind].message)
    .join('\n\n');
  return () => void showDialog({ title, message, actions: [], cancelLabel: 'Got it' });
}
