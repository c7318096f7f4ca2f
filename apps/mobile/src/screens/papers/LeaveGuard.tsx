import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DecisionSheet } from '../../components/DecisionSheet';

/** While mounted, the close button and Android's back button ask before they leave the screen. */
export function LeaveGuard({ onLeave }: { onLeave: () => void }): ReactElement {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPreventedAction(data.action));

  function leaveScreen(): void {
    if (preventedAction !== null) {
      onLeave();
      navigation.dispatch(preventedAction);
    }
  }

  return (
    <DecisionSheet
      isVisible={preventedAction !== null}
      onClose={() => setPreventedAction(null)}
      title="暂时离开试卷？"
      message="计时不会暂停。答案已保存，时间用完前可以回来继续。"
      cancelLabel="继续作答"
      confirmLabel="暂时离开"
      onConfirm={leaveScreen}
    />
  );
}
