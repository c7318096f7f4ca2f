import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SessionTopBar, TopBar } from '../../components/TopBar';
import { StudyCard } from './StudyCard';
import { StudySummary } from './StudySummary';
import { useStudySession } from './useStudySession';

export function StudyScreen(): ReactElement {
  const [groupIndex, setGroupIndex] = useState(0);
  return (
    <Screen>
      <StudyGroup key={groupIndex} onNextGroup={() => setGroupIndex(groupIndex + 1)} />
    </Screen>
  );
}

function StudyGroup({ onNextGroup }: { onNextGroup: () => void }): ReactElement {
  const navigation = useNavigation();
  const { currentItem, totalCount, answers, gradeItem, undoLastAnswer, endSession } =
    useStudySession();

  // The close button and Android's back button show the Summary before they leave.
  usePreventRemove(currentItem !== undefined && answers.length > 0, endSession);

  const undoButton = (
    <IconButton
      icon={Undo2}
      label="撤销上一个回答"
      isDisabled={answers.length === 0}
      onPress={undoLastAnswer}
    />
  );

  if (currentItem === undefined) {
    return (
      <>
        <TopBar onClose={navigation.goBack}>{undoButton}</TopBar>
        <StudySummary answers={answers} onNextGroup={onNextGroup} />
      </>
    );
  }
  return (
    <>
      <SessionTopBar
        completedCount={answers.length}
        totalCount={totalCount}
        onClose={navigation.goBack}
      >
        {undoButton}
      </SessionTopBar>
      <StudyCard
        key={currentItem.word.id}
        item={currentItem}
        onGrade={(grade) => gradeItem(currentItem, grade)}
      />
    </>
  );
}
