import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { NotificationPermissions } from '../../services/notifications';
import { useServices } from '../../services/ServicesContext';

export function PermissionNotice({
  authorization,
  allowsExactAlarms,
}: NotificationPermissions): ReactElement | null {
  const { notifications } = useServices();
  if (authorization === 'denied') {
    return (
      <Notice
        icon={BellOff}
        title="通知未开启"
        message="计时照常，但不会提醒"
        action={{
          label: '去开启',
          onPress: () => notifications.openSystemSettings('notifications'),
        }}
      />
    );
  }
  if (!allowsExactAlarms) {
    return (
      <Notice
        icon={AlarmClock}
        title="提醒可能延迟"
        message="需要“闹钟和提醒”权限"
        action={{ label: '去开启', onPress: () => notifications.openSystemSettings('exactAlarms') }}
      />
    );
  }
  return null;
}
