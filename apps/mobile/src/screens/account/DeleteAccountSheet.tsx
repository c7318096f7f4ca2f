import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { getFailureMessage, toRequestFailure } from '../../api/errors';
import { DecisionSheet } from '../../components/DecisionSheet';
import { Notice } from '../../components/Notice';
import type { SheetControlProps } from '../../components/Sheet';
import { deleteAccount } from '../../store/account/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSlice';

export function DeleteAccountSheet({ isVisible, onClose }: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const deletion = useMutation({ mutationFn: () => dispatch(deleteAccount()) });

  function closeUnlessPending(): void {
    if (!deletion.isPending) {
      deletion.reset();
      onClose();
    }
  }

  return (
    <DecisionSheet
      isVisible={isVisible}
      onClose={closeUnlessPending}
      title="删除账号？"
      message="云端和本机的学习进度、我的单词、统计与成绩都会被永久删除，无法恢复"
      confirmLabel={deletion.isError ? '重试' : '永久删除'}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
    >
      {deletion.isError && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title="删除没有完成，记录仍在本机"
          message={getFailureMessage(toRequestFailure(deletion.error))}
        />
      )}
      {isPremium && (
        <Notice
          icon={Crown}
          tone="warning"
          title="会员订阅不会自动取消"
          message="请到应用商店取消，以免继续扣费"
        />
      )}
    </DecisionSheet>
  );
}
