import type { NotificationPermissions } from '../../services/notifications';
import type { Services } from '../../services/services';
import { requestNotificationPermission } from '../../store/focus/notifications';
import { useAppDispatch } from '../../store/hooks';
import { useSystemStatus } from '../common/useSystemStatus';

interface PermissionControls {
  permissions: NotificationPermissions | null;
  requestPermission: () => Promise<void>;
}

function readPermissions({ notifications }: Services): Promise<NotificationPermissions> {
  return notifications.getPermissions();
}

export function useNotificationPermissions(): PermissionControls {
  const dispatch = useAppDispatch();
  const [permissions, refreshPermissions] = useSystemStatus(readPermissions);
  return {
    permissions,
    requestPermission: () => dispatch(requestNotificationPermission()).then(refreshPermissions),
  };
}
