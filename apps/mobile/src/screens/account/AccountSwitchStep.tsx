import CloudCheck from 'lucide-react-native/icons/cloud-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { User } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { MenuRow, RowGroup } from '../../components/Rows';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { selectOwner, selectSignOutReason } from '../../store/account/accountSlice';
import { useAppStore } from '../../store/hooks';
import { selectDrafts } from '../../store/papers/paperSelectors';
import { type ChangeSet, countChanges } from '../../sync/changeSet';
import { selectUnsyncedChanges } from '../../sync/syncSelectors';
import { ChangeCountRows } from './ChangeCountRows';

interface AccountSwitchStepProps {
  newUser: User;
  isLoading: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function AccountSwitchStep({
  newUser,
  isLoading,
  onConfirm,
  onCancel,
}: AccountSwitchStepProps): ReactElement {
  // A snapshot, because confirming erases this state while the screen is still visible.
  const [state] = useState(useAppStore().getState);
  const ownerEmail = selectOwner(state)?.email;
  // An address gets a new user id only after its account was deleted.
  const isOwnerDeleted =
    selectSignOutReason(state) === 'accountDeleted' || ownerEmail === newUser.email;

  return (
    <>
      <ScreenBody>
        <View className="gap-1">
          <Typography role="heading" variant="display">
            {ownerEmail === newUser.email ? '重新开始？' : '切换账号？'}
          </Typography>
          <Typography color="secondary">需要先清除本机上原账号的记录</Typography>
        </View>
        <View className="gap-3 rounded-card bg-fill p-4">
          <EmailLine label="原账号" email={ownerEmail} />
          <EmailLine label="新账号" email={newUser.email} />
        </View>
        {isOwnerDeleted ? (
          <Notice
            icon={TriangleAlert}
            tone="danger"
            title="原账号已删除"
            message="云端已没有这些记录，清除后无法恢复"
          />
        ) : (
          <UnsyncedChanges
            changes={selectUnsyncedChanges(state)}
            draftCount={selectDrafts(state).length}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="取消" variant="secondary" onPress={onCancel} flex={1} />
        <Button
          label="清除并登录"
          variant="danger"
          isLoading={isLoading}
          onPress={onConfirm}
          flex={1}
        />
      </ScreenFooter>
    </>
  );
}

function EmailLine({ label, email }: { label: string; email?: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Typography color="secondary">{label}</Typography>
      <Typography weight="bold" className="flex-1">
        {email}
      </Typography>
    </View>
  );
}

interface UnsyncedChangesProps {
  changes: ChangeSet;
  /** A paper syncs only after it is submitted. */
  draftCount: number;
}

function UnsyncedChanges({ changes, draftCount }: UnsyncedChangesProps): ReactElement {
  const changeCount = countChanges(changes);
  if (changeCount + draftCount === 0) {
    return (
      <Notice
        icon={CloudCheck}
        tone="primary"
        title="记录都已同步"
        message="重新登录原账号即可找回"
      />
    );
  }
  return (
    <>
      <Notice
        icon={TriangleAlert}
        tone="danger"
        title={
          changeCount > 0 ? `${formatCount(changeCount)} 项更改还没有同步` : '还有试卷没有交卷'
        }
        message="想保留的话，请先登录原账号"
      />
      <Section title="将永久丢失">
        <RowGroup>
          <ChangeCountRows changes={changes} />
          {draftCount > 0 && <MenuRow title="未交的试卷" value={`${draftCount} 份`} />}
        </RowGroup>
      </Section>
    </>
  );
}
