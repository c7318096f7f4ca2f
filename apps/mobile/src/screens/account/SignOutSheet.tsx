import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { DecisionSheet } from '../../components/DecisionSheet';
import { Notice } from '../../components/Notice';
import type { SheetControlProps } from '../../components/Sheet';
import { formatCount } from '../../domain/formatting';
import { signOut } from '../../store/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../sync/syncSelectors';

export function SignOutSheet(sheetProps: SheetControlProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(selectPendingCount);

  function confirmSignOut(): void {
    dispatch(signOut());
    navigation.goBack();
  }

  return (
    <DecisionSheet
      {...sheetProps}
      title="退出登录？"
      message="学习记录会留在本机，只是不再同步"
      confirmLabel="退出"
      onConfirm={confirmSignOut}
    >
      {pendingCount > 0 && (
        <Notice
          icon={CloudUpload}
          tone="warning"
          title={`${formatCount(pendingCount)} 项更改还没有同步`}
          message="下次登录这个账号时会自动上传"
        />
      )}
    </DecisionSheet>
  );
}
