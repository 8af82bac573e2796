import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { RuleEditor } from '@/components/recurring/RuleEditor';

export default function RecurringRuleRoute(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return (
    <ModalHost>
      <RuleEditor key={id} ruleId={id} />
    </ModalHost>
  );
}
