import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { useToday } from '@/contexts/LocaleContext';
import { formatDate } from '@/utils/dateFormat';

export function TodayCaption(): ReactNode {
  const today = useToday();
  return (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {formatDate(today, 'EEEE d MMMM')}
    </AppText>
  );
}
