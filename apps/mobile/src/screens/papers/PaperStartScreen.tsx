import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Paper } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { DecisionSheet } from '../../components/DecisionSheet';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { listQuestions, sumTimeMin } from '../../domain/paperDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAttemptsOfPaper, selectDraft } from '../../store/papers/paperSelectors';
import { draftRemoved } from '../../store/papers/papersSlice';
import { startSection } from '../../store/papers/paperThunks';
import { usePaperState } from '../../store/papers/usePaperState';
import { useSectionExpiry } from '../common/useSectionExpiry';
import { AttemptRows } from './AttemptRows';
import { PaperCover } from './PaperCover';
import { KIND_LABELS } from './paperLabels';
import { PaperRules } from './PaperRules';
import { SectionRows } from './SectionRows';
import { UnavailablePaper } from './UnavailablePaper';

export function PaperStartScreen({ route }: StaticScreenProps<{ paperId: string }>): ReactElement {
  const { paperId } = route.params;
  const navigation = useNavigation();
  const draft = useAppSelector((state) => selectDraft(state, paperId));
  const attempts = useAppSelector((state) => selectAttemptsOfPaper(state, paperId));
  const paperState = usePaperState(paperId, { checksForUpdate: draft === undefined });
  useSectionExpiry();

  if (paperState.status !== 'ready') {
    return <UnavailablePaper paperId={paperId} state={paperState} />;
  }
  const { paper } = paperState;
  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScreenBody>
        <PaperHeader paper={paper} />
        <SectionRows paper={paper} draft={draft} />
        {attempts.length > 0 && (
          <Section title="历次成绩">
            <AttemptRows
              attempts={attempts}
              onSelect={(attemptId) => navigation.navigate('PaperResult', { attemptId })}
            />
          </Section>
        )}
        <Section title="作答须知">
          <PaperRules />
        </Section>
      </ScreenBody>
      <StartActions paper={paper} hasDraft={draft !== undefined} isRetake={attempts.length > 0} />
    </Screen>
  );
}

function PaperHeader({ paper }: { paper: Paper }): ReactElement {
  const titleVariant = useIsCompact() ? 'title' : 'large';
  return (
    <View className="flex-row items-center gap-4">
      <PaperCover level={paper.level} size="large" />
      <View className="flex-1 gap-1">
        <Typography role="heading" variant={titleVariant}>
          {paper.title}
        </Typography>
        <Typography color="secondary">
          {`共 ${listQuestions(paper).length} 题 · ${sumTimeMin(paper)} 分钟`}
        </Typography>
        <Typography variant="caption" color="muted">
          {`${paper.year} 年 ${paper.month} 月 · ${KIND_LABELS[paper.kind]} · 已下载`}
        </Typography>
      </View>
    </View>
  );
}

interface StartActionsProps {
  paper: Paper;
  hasDraft: boolean;
  isRetake: boolean;
}

function StartActions({ paper, hasDraft, isRetake }: StartActionsProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const startLabel = isRetake ? '再做一次' : '开始作答';

  function openSession(): void {
    if (!hasDraft) {
      dispatch(startSection(paper));
    }
    navigation.navigate('PaperSession', { paperId: paper.id });
  }

  function discardDraft(): void {
    setIsDiscardVisible(false);
    dispatch(draftRemoved({ paperId: paper.id }));
  }

  return (
    <>
      <ScreenFooter>
        {hasDraft && (
          <Button
            label="放弃作答"
            variant="secondary"
            onPress={() => setIsDiscardVisible(true)}
            flex={1}
          />
        )}
        <Button label={hasDraft ? '继续作答' : startLabel} onPress={openSession} flex={2} />
      </ScreenFooter>
      <DecisionSheet
        isVisible={isDiscardVisible}
        onClose={() => setIsDiscardVisible(false)}
        title="放弃这次作答？"
        message="已选的答案会被清除，不计入成绩"
        confirmLabel="确认放弃"
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
