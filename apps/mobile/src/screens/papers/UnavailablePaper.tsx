import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { ListSkeleton } from '../../components/ListSkeleton';
import { Screen, ScreenBody } from '../../components/Screen';
import { FailureView, StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { useAppDispatch } from '../../store/hooks';
import { draftRemoved } from '../../store/papers/papersSlice';
import type { UnavailablePaperState } from '../../store/papers/usePaperState';
import { LockedView } from '../common/LockedView';
import { SignedOutView } from '../common/SignedOutView';

interface UnavailablePaperProps {
  paperId: string;
  state: UnavailablePaperState;
}

/** The whole screen while a paper is locked, is downloading or has failed to download. */
export function UnavailablePaper(props: UnavailablePaperProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScreenBody>
        <UnavailableStatus {...props} />
      </ScreenBody>
    </Screen>
  );
}

function UnavailableStatus({ paperId, state }: UnavailablePaperProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  /** A draft without its paper can never be finished, and would open at every launch. */
  function dismissPaper(): void {
    dispatch(draftRemoved({ paperId }));
    navigation.goBack();
  }

  if (state.status === 'loading') {
    return (
      <>
        <ListSkeleton leading="cover" rowCount={1} />
        <ListSkeleton leading="tile" rowCount={3} />
      </>
    );
  }
  if (state.status === 'signedOut') {
    return <SignedOutView />;
  }
  if (state.status === 'locked') {
    return <LockedView title="这是会员试卷" message="记录都会保留，开通后即可继续" />;
  }
  if (state.code === 'not_found') {
    const action = { label: '知道了', onPress: dismissPaper };
    return (
      <StatusView
        icon={FileX}
        title="这份试卷已下架"
        message="可以在试卷列表里换一份来做"
        action={action}
      />
    );
  }
  return <FailureView failure={state} title="试卷下载失败" onRetry={state.retryDownload} />;
}
