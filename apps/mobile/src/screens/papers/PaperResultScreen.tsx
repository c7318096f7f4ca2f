import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Paper } from '../../api/generated/types.gen';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { VirtualList } from '../../components/VirtualList';
import { gradeQuestions, type SubmittedAttempt } from '../../domain/paperScore';
import { useAppSelector } from '../../store/hooks';
import { selectAttempt, selectAttemptsOfPaper } from '../../store/papers/paperSelectors';
import { usePaperState } from '../../store/papers/usePaperState';
import { AttemptRows } from './AttemptRows';
import { QuestionReview } from './QuestionReview';
import { ScoreSummary } from './ScoreSummary';
import { UnavailablePaper } from './UnavailablePaper';

interface AttemptProps {
  attempt: SubmittedAttempt;
}

export function PaperResultScreen({
  route,
}: StaticScreenProps<{ attemptId: string }>): ReactElement {
  const navigation = useNavigation();
  const attempt = useAppSelector((state) => selectAttempt(state, route.params.attemptId));

  // Signing in to another account from this screen erases the attempt.
  if (attempt === undefined) {
    return (
      <Screen>
        <StatusView
          icon={FileX}
          title="找不到这次成绩"
          message="它属于之前登录的账号"
          action={{ label: '返回', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return <AttemptResult attempt={attempt} />;
}

function AttemptResult({ attempt }: AttemptProps): ReactElement {
  const navigation = useNavigation();
  const paperState = usePaperState(attempt.paperId);

  if (paperState.status !== 'ready') {
    return <UnavailablePaper paperId={attempt.paperId} state={paperState} />;
  }
  return (
    <Screen>
      <TopBar title={paperState.paper.title} onBack={navigation.goBack}>
        <AttemptPicker attempt={attempt} />
      </TopBar>
      <ReviewList key={attempt.id} attempt={attempt} paper={paperState.paper} />
    </Screen>
  );
}

function AttemptPicker({ attempt }: AttemptProps): ReactElement | null {
  const navigation = useNavigation();
  const attempts = useAppSelector((state) => selectAttemptsOfPaper(state, attempt.paperId));
  const [isVisible, setIsVisible] = useState(false);

  function openAttempt(attemptId: string): void {
    setIsVisible(false);
    navigation.dispatch(CommonActions.setParams({ attemptId }));
  }

  if (attempts.length === 1) {
    return null;
  }
  return (
    <>
      <IconButton icon={RotateCcwClock} label="历次成绩" onPress={() => setIsVisible(true)} />
      <Sheet title="历次成绩" isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <AttemptRows attempts={attempts} openAttemptId={attempt.id} onSelect={openAttempt} />
      </Sheet>
    </>
  );
}

function ReviewList({ attempt, paper }: AttemptProps & { paper: Paper }): ReactElement {
  const [isWrongOnly, setIsWrongOnly] = useState(false);
  const questions = gradeQuestions(attempt, paper);
  const wrongQuestions = questions.filter(({ outcome }) => outcome !== 'correct');
  const visibleQuestions = isWrongOnly ? wrongQuestions : questions;
  const filterOptions = [
    { value: false, label: `全部 ${questions.length}` },
    { value: true, label: `只看错题 ${wrongQuestions.length}` },
  ];

  return (
    <VirtualList
      data={visibleQuestions}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item, index }) => (
        <QuestionReview
          item={item}
          isPassageRepeated={
            item.question.passage === visibleQuestions[index - 1]?.question.passage
          }
        />
      )}
      ListHeaderComponent={
        <View className="gap-5 pt-2">
          <ScoreSummary paper={paper} attempt={attempt} questions={questions} />
          <SegmentedControl options={filterOptions} value={isWrongOnly} onChange={setIsWrongOnly} />
        </View>
      }
      ListEmptyComponent={
        <StatusView icon={CircleCheck} tone="primary" title="全部答对，没有错题" />
      }
    />
  );
}
