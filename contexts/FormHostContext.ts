import { createRequiredContext } from './createRequiredContext';

/** The container of a form: a modal route, or the editor pane beside a list. */
export interface FormHost {
  kind: 'modal' | 'pane';
  /** Closes the form without a question, as after a save. */
  closeForm: () => void;
  /** Closes the form, after confirmation if it has changes. */
  cancelForm: () => void;
  setIsDirty: (isDirty: boolean) => void;
}

export const [FormHostContext, useFormHost] = createRequiredContext<FormHost>('FormHostContext');
