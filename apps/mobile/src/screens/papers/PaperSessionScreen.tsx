import {
  StackActions,
  type StaticScreenProps,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectAttempt, selectDraft } from '../../store/papers/paperSelectors';
import { usePaperState } from '../../store/papers/usePaperState';
import { useSectionExpiry } from '../common/useSectionExpiry';
import { RunningSection } from './RunningSection';
import { SectionPause } from './SectionPause';
import { UnavailablePaper } from './UnavailablePaper';

/** Runs the existing draft of the paper, and is replaced by the result after submission. */
export function PaperSessionScreen({
  route,
}: StaticScreenProps<{ paperId: string }>): ReactElement | null {
  const { paperId } = route.params;
  const navigation = useNavigation();
  const paperState = usePaperState(paperId);
  const draft = useAppSelector((state) => selectDraft(state, paperId));
  const [attemptId] = useState(draft?.id);
  const isSubmitted = useAppSelector(
    (state) => attemptId !== undefined && selectAttempt(state, attemptId) !== undefined,
  );
  useSectionExpiry();

  useFocusEffect(
    useCallback(() => {
      if (isSubmitted) {
        navigation.dispatch(StackActions.replace('PaperResult', { attemptId }));
      } else if (draft === undefined) {
        // Signing in to another account from this screen erases the draft.
        navigation.goBack();
      }
    }, [attemptId, draft, isSubmitted, navigation]),
  );

  if (paperState.status !== 'ready') {
    return <UnavailablePaper paperId={paperId} state={paperState} />;
  }
  if (draft === undefined) {
    return null;
  }
  return (
    <Screen>
      {draft.sectionEndsAt === null ? (
        <SectionPause paper={paperState.paper} draft={draft} />
      ) : (
        <RunningSection paper={paperState.paper} draft={draft} endsAt={draft.sectionEndsAt} />
      )}
    </Screen>
  );
}
