import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { MenuRow, RowGroup } from '../../components/Rows';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatSyncTime } from '../../domain/account';
import { formatCount } from '../../domain/formatting';
import { selectUser } from '../../store/account/accountSlice';
import { selectNowMs } from '../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSyncActivity } from '../../store/sync/syncActivitySlice';
import { selectLastSyncedAtMs } from '../../store/sync/syncSlice';
import { countChanges } from '../../sync/changeSet';
import { selectPendingCount, selectRejectedChanges } from '../../sync/syncSelectors';
import { requestManualSync } from '../../sync/syncThunks';
import { SignedOutView } from '../common/SignedOutView';
import { RejectedRecordRows } from './RejectedRecordRows';
import { selectSyncSummary } from './selectSyncSummary';

export function SyncStatusScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  return (
    <Screen>
      <TopBar title="同步" onBack={navigation.goBack} />
      {user === null ? <SignedOutView /> : <SyncDetails />}
    </Screen>
  );
}

function SyncDetails(): ReactElement {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectSyncSummary);
  const { isSyncing, failureCode } = useAppSelector(selectSyncActivity);
  const lastSyncedAtMs = useAppSelector(selectLastSyncedAtMs);
  const nowMs = useAppSelector(selectNowMs);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedChanges = useAppSelector(selectRejectedChanges);
  useAnnouncement(summary.title);

  return (
    <>
      <ScreenBody>
        <View className="-mx-4 -my-3">
          <StatusView {...summary} />
        </View>
        <RowGroup>
          <MenuRow
            title="上次同步"
            value={lastSyncedAtMs === null ? '还没有同步' : formatSyncTime(lastSyncedAtMs, nowMs)}
          />
          <MenuRow title="待上传的更改" value={`${formatCount(pendingCount)} 项`} />
        </RowGroup>
        {countChanges(rejectedChanges) > 0 && (
          <Section title="未能上传">
            <RejectedRecordRows changes={rejectedChanges} />
          </Section>
        )}
        <Typography variant="caption" color="muted">
          每次作答都先存到本机，再自动同步。同一个单词在两台设备上都学过时，以较晚的一次为准。
        </Typography>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isSyncing || failureCode === null ? '立即同步' : '重试'}
          isLoading={isSyncing}
          onPress={() => dispatch(requestManualSync())}
          flex={1}
        />
      </ScreenFooter>
    </>
  );
}
