import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';

const MESSAGES = {
  timer: 'Your running timer will be discarded.',
  deepWork: 'Your Deep Work session will be discarded, and any blocked apps will open again.',
};

export function TrackerDiscardNotice({ kind }: { kind: keyof typeof MESSAGES }): ReactNode {
  return <Notice tone="warning" message={MESSAGES[kind]} />;
}
