import { type ReactNode, useEffect, useState } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { Tone } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { changeAlertPermission } from '@/services/alertPermission';
import type { AlertPermission } from '@/types/notifier';
import { logError } from '@/utils/logError';

const PERMISSION_CONTENT: Record<AlertPermission | 'loading', { detail: string; tone: Tone }> = {
  loading: { detail: 'For sessions and timers', tone: 'accent' },
  granted: { detail: 'On for sessions and timers', tone: 'accent' },
  undetermined: { detail: 'Off · Tap to allow', tone: 'accent' },
  denied: { detail: 'Off in device settings', tone: 'warning' },
  inexact: { detail: 'May be late · Allow exact alarms', tone: 'warning' },
};

/** Shows whether alerts can be delivered, and leads to the prompt or setting that changes it. */
export function AlertsRow(): ReactNode {
  const services = useServices();
  const [permission, setPermission] = useState<AlertPermission | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const reloadPermission = (): void => setReloadCount((count) => count + 1);

  useForegroundListener(reloadPermission);
  useEffect(() => {
    services.notifier.getPermission().then(setPermission, logError);
  }, [services, reloadCount]);

  const changeAction = useAction(
    'Couldn’t change the alerts',
    () => changeAlertPermission(services).then(reloadPermission),
    'Change notifications for Worthwhile in device settings.',
  );

  const { detail, tone } = PERMISSION_CONTENT[permission ?? 'loading'];
  return (
    <ListRow
      label="Alerts"
      detail={detail}
      leading={<IconTile icon="notifications-outline" tone={tone} />}
      onPress={changeAction.run}
    />
  );
}
