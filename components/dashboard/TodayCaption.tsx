import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { useToday } from '@/contexts/LocaleContext';
import { formatDate } from '@/utils/dateFormat';

export function TodayCaption(): ReactNode {
  const today = useToday();
  return (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      {formatDate(today, 'EEEE d MMMM')}
    </AppText>
  );
}
