import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';

interface NoSelectionProps {
  icon: IconName;
  message: string;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** The `placeholder` of a `SplitView`. */
export function NoSelection({
  action,
  secondaryAction,
  ...stateProps
}: NoSelectionProps): ReactNode {
  return (
    <EmptyState
      {...stateProps}
      tone="neutral"
      title="Nothing selected"
      action={{ ...action, variant: 'secondary' }}
    >
      {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
    </EmptyState>
  );
}
