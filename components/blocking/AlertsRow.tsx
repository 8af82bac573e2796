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

const DEFAULT_DETAIL = 'Session end, 12-hour timer';

const PERMISSION_CONTENT: Record<AlertPermission, { value: string; detail: string; tone: Tone }> = {
  granted: { value: 'On', detail: DEFAULT_DETAIL, tone: 'accent' },
  undetermined: { value: 'Off', detail: 'Tap to allow notifications', tone: 'accent' },
  denied: { value: 'Off', detail: 'Allow in device settings', tone: 'warning' },
  inexact: { value: 'May be late', detail: 'Allow exact alarms', tone: 'warning' },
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

  const content = permission && PERMISSION_CONTENT[permission];
  return (
    <ListRow
      label="Alerts"
      detail={content?.detail ?? DEFAULT_DETAIL}
      value={content?.value}
      leading={<IconTile icon="notifications-outline" tone={content?.tone} />}
      onPress={changeAction.run}
    />
  );
}
