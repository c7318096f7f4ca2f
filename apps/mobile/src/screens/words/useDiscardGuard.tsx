import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DecisionSheet } from '../../components/DecisionSheet';

interface DiscardGuard {
  discardSheet: ReactElement;
  /** Calls `commit` and pops `screenCount` screens without a question. A second call is ignored. */
  commitAndLeave: (commit: () => void, screenCount?: number) => void;
}

/** Asks before a button, a gesture or Android's back key removes a screen with unsaved text. */
export function useDiscardGuard(hasUnsavedText: boolean, message: string): DiscardGuard {
  const navigation = useNavigation();
  const isCommittedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (isCommittedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function commitAndLeave(commit: () => void, screenCount = 1): void {
    if (!isCommittedRef.current) {
      commit();
      isCommittedRef.current = true;
      navigation.dispatch(StackActions.pop(screenCount));
    }
  }

  function discardText(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  const discardSheet = (
    <DecisionSheet
      isVisible={blockedAction !== null}
      title="放弃这些内容？"
      message={message}
      cancelLabel="继续编辑"
      confirmLabel="放弃"
      isDestructive
      onConfirm={discardText}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, commitAndLeave };
}
