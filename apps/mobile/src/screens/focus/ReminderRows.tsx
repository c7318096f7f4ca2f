import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { MenuRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import type { NotificationPermissions } from '../../services/notifications';
import { useServices } from '../../services/ServicesContext';
import { selectReminderTime } from '../../store/focus/focusSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveSettings } from '../../store/settings/settingsThunks';
import { TimePicker } from './TimePicker';
import { useNotificationPermissions } from './useNotificationPermissions';

const DEFAULT_REMINDER_TIME = '20:00';

export function ReminderRows(): ReactElement {
  const dispatch = useAppDispatch();
  const reminderTime = useAppSelector(selectReminderTime);
  const { permissions, requestPermission } = useNotificationPermissions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draftTime, setDraftTime] = useState(DEFAULT_REMINDER_TIME);

  function openSheet(): void {
    setDraftTime(reminderTime ?? DEFAULT_REMINDER_TIME);
    setIsSheetVisible(true);
  }

  function saveReminder(time: string | null): void {
    dispatch(saveSettings({ reminderTime: time }));
    setIsSheetVisible(false);
    if (time !== null) {
      requestPermission();
    }
  }

  const footer = (
    <>
      <Button label="不提醒" variant="secondary" onPress={() => saveReminder(null)} flex={1} />
      <Button label={`每天 ${draftTime} 提醒`} onPress={() => saveReminder(draftTime)} flex={2} />
    </>
  );

  return (
    <>
      <MenuRow icon={Bell} title="每日提醒" value={reminderTime ?? '未开启'} onPress={openSheet} />
      {reminderTime !== null && permissions !== null && (
        <PermissionRows permissions={permissions} onRequest={requestPermission} />
      )}
      <Sheet
        title="提醒时间"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={footer}
      >
        <TimePicker time={draftTime} onChange={setDraftTime} />
      </Sheet>
    </>
  );
}

interface PermissionRowsProps {
  permissions: NotificationPermissions;
  onRequest: () => void;
}

function PermissionRows({ permissions, onRequest }: PermissionRowsProps): ReactElement {
  const { notifications } = useServices();
  const { authorization, allowsExactAlarms, hasPowerManager } = permissions;
  if (authorization !== 'granted') {
    return (
      <MenuRow
        icon={BellOff}
        title="通知未开启"
        description="允许通知后才能收到提醒"
        isDestructive
        // A reminder that came from another device is set before this one has been asked.
        onPress={
          authorization === 'undetermined'
            ? onRequest
            : () => notifications.openSystemSettings('notifications')
        }
      />
    );
  }
  return (
    <>
      {!allowsExactAlarms && (
        <MenuRow
          icon={AlarmClock}
          title="提醒可能延迟"
          description="允许“闹钟和提醒”后才能准时"
          onPress={() => notifications.openSystemSettings('exactAlarms')}
        />
      )}
      {hasPowerManager && (
        <MenuRow
          icon={BatteryWarning}
          title="收不到提醒？"
          description="请允许言叶自启动和后台运行"
          onPress={() => notifications.openSystemSettings('powerManager')}
        />
      )}
    </>
  );
}
