import type { ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { Transaction } from '@/domain/transaction';

/** Categories are free text, so an expense takes the icon of the first pattern that matches. */
const EXPENSE_ICONS: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /\b(hosting|servers?|cloud|infrastructure)\b/i, icon: 'server-outline' },
  { pattern: /\b(software|tools?|apps?|subscriptions?)\b/i, icon: 'apps-outline' },
  { pattern: /\bdomains?\b/i, icon: 'globe-outline' },
  { pattern: /\b(marketing|ads|advertising)\b/i, icon: 'megaphone-outline' },
  { pattern: /\b(fees?|tax|taxes|bank)\b/i, icon: 'card-outline' },
  { pattern: /\b(hardware|equipment|devices?)\b/i, icon: 'laptop-outline' },
  { pattern: /\b(contractors?|freelancers?)\b/i, icon: 'people-outline' },
  { pattern: /\btravel\b/i, icon: 'airplane-outline' },
];

export function CategoryTile({
  type,
  category,
}: Pick<Transaction, 'type' | 'category'>): ReactNode {
  if (type === 'income') return <IconTile icon="arrow-down" tone="positive" />;
  const match = EXPENSE_ICONS.find(({ pattern }) => pattern.test(category));
  return <IconTile icon={match?.icon ?? 'receipt-outline'} tone="neutral" />;
}
