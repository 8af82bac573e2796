import { useDialog } from '@/contexts/DialogContext';

/** Returns a function that resolves to true when the user agrees to lose a form's changes. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const showDialog = useDialog();

  return async () => {
    const choice = await showDialog({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      actions: [{ choice: 'discard', label: 'Discard changes', variant: 'destructive' }],
      cancelLabel: 'Keep editing',
    });
    return choice === 'discard';
  };
}
