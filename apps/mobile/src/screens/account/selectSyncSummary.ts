import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { getFailureMessage } from '../../api/errors';
import type { IconSource } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { formatCount } from '../../domain/formatting';
import { createSelector } from '../../store/createSelector';
import { selectSyncActivity } from '../../store/sync/syncActivitySlice';
import { countChanges } from '../../sync/changeSet';
import { selectPendingCount, selectRejectedChanges } from '../../sync/syncSelectors';

interface SyncSummary {
  icon: IconSource;
  tone: Tone;
  title: string;
  message: string;
}

export const selectSyncSummary = createSelector(
  [selectSyncActivity, selectPendingCount, selectRejectedChanges],
  ({ isSyncing, failureCode }, pendingCount, rejectedChanges): SyncSummary => {
    const rejectedCount = countChanges(rejectedChanges);
    if (isSyncing) {
      return {
        icon: RefreshCw,
        tone: 'primary',
        title: '正在同步',
        message: '不用等待，可以继续学习',
      };
    }
    if (failureCode === 'offline') {
      const message = '记录保存在本机，联网后自动同步';
      return { icon: CloudOff, tone: 'neutral', title: '等待联网', message };
    }
    if (failureCode !== null) {
      const message = getFailureMessage({ code: failureCode });
      return { icon: CloudAlert, tone: 'danger', title: '同步失败', message };
    }
    if (rejectedCount > 0) {
      const title = `${formatCount(rejectedCount)} 项未能上传`;
      return {
        icon: CloudAlert,
        tone: 'warning',
        title,
        message: '服务器没有接受，它们仍保存在本机',
      };
    }
    if (pendingCount > 0) {
      const title = `${formatCount(pendingCount)} 项待上传`;
      return { icon: CloudUpload, tone: 'neutral', title, message: '稍后会自动同步' };
    }
    return {
      icon: CloudCheck,
      tone: 'primary',
      title: '已同步',
      message: '本机的记录都已存入账号',
    };
  },
);
