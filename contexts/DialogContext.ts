import type { ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';

interface DialogAction<Choice extends string> {
  choice: Choice;
  label: string;
  /** Defaults to `primary`. */
  variant?: 'primary' | 'secondary' | 'destructive' | 'destructiveSecondary';
}

export interface DialogOptions<Choice extends string> {
  title: string;
  message?: string;
  /** Shown below the message, such as a list of what an action affects. */
  details?: ReactNode;
  actions: DialogAction<Choice>[];
  /** Label of the last button, which resolves to null. Defaults to "Cancel". */
  cancelLabel?: string;
  /** Text that the user must type to enable the destructive actions. */
  confirmationText?: string;
}

/** Resolves to the pressed action's choice, or to null when the dialog is cancelled. */
export type ShowDialog = <Choice extends string>(
  options: DialogOptions<Choice>,
) => Promise<Choice | null>;

export const [DialogContext, useDialog] = createRequiredContext<ShowDialog>('DialogContext');
