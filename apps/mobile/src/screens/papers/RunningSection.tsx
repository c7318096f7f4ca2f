import { type ReactElement, useState } from 'react';

import type { Paper } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { getChosenIndex, getDraftPosition, type PaperDraft } from '../../domain/paperDraft';
import { useAppDispatch } from '../../store/hooks';
import { type DraftEdit, editDraft, endSection } from '../../store/papers/paperThunks';
import { useForegroundStopwatch } from '../common/useForegroundStopwatch';
import { useKeepAwake } from '../common/useKeepAwake';
import { AnswerSheet } from './AnswerSheet';
import { LeaveGuard } from './LeaveGuard';
import { getEndSectionLabel } from './paperLabels';
import { QuestionOptions } from './QuestionOptions';
import { QuestionPrompt } from './QuestionPrompt';
import { SectionTopBar } from './SectionTopBar';

interface RunningSectionProps {
  paper: Paper;
  draft: PaperDraft;
  endsAt: string;
}

export function RunningSection({ paper, draft, endsAt }: RunningSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const takeElapsedMs = useForegroundStopwatch();
  const [sheetState, setSheetState] = useState({ isVisible: false, isConfirming: false });
  useKeepAwake('paper');

  const position = getDraftPosition(draft, paper);
  const { section, isLastSection, question, questionIndex } = position;
  const isFlagged = draft.flaggedQuestionIds.includes(question.id);

  /** Every call also stores the study time since the previous one. */
  function saveProgress(edit: DraftEdit = {}): void {
    dispatch(editDraft(paper.id, edit, takeElapsedMs()));
  }

  function toggleFlag(): void {
    const otherIds = draft.flaggedQuestionIds.filter((id) => id !== question.id);
    saveProgress({ flaggedQuestionIds: isFlagged ? otherIds : [...otherIds, question.id] });
  }

  function closeSheet(): void {
    setSheetState((state) => ({ ...state, isVisible: false }));
  }

  function openQuestion(index: number): void {
    closeSheet();
    saveProgress({ questionIndex: index });
  }

  function requestEnd(): void {
    setSheetState({ isVisible: true, isConfirming: true });
  }

  function confirmEnd(): void {
    saveProgress();
    dispatch(endSection(paper));
  }

  const forwardAction =
    questionIndex < section.questions.length - 1
      ? { label: '下一题', onPress: () => openQuestion(questionIndex + 1) }
      : { label: getEndSectionLabel(isLastSection), onPress: requestEnd };

  return (
    <>
      <SectionTopBar
        position={position}
        endsAt={endsAt}
        isFlagged={isFlagged}
        onToggleFlag={toggleFlag}
      />
      {/* The key resets the scroll position, except between the questions of one passage. */}
      <ScreenBody key={question.passage ?? question.id}>
        <QuestionPrompt
          stem={question.stem}
          passage={question.passage}
          isCompact={question.passage !== null}
        />
        <QuestionOptions
          question={question}
          chosenIndex={getChosenIndex(draft, question)}
          onChoose={(optionIndex) => saveProgress({ answers: { [question.id]: optionIndex } })}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="答题卡"
          variant="secondary"
          onPress={() => setSheetState({ isVisible: true, isConfirming: false })}
          className="min-w-[72px]"
        />
        <Button
          label="上一题"
          variant="secondary"
          isDisabled={questionIndex === 0}
          onPress={() => openQuestion(questionIndex - 1)}
          className="min-w-[72px]"
        />
        <Button {...forwardAction} flex={1} />
      </ScreenFooter>
      <AnswerSheet
        {...sheetState}
        draft={draft}
        position={position}
        onClose={closeSheet}
        onSelectQuestion={openQuestion}
        onRequestEnd={requestEnd}
        onConfirmEnd={confirmEnd}
      />
      <LeaveGuard onLeave={saveProgress} />
    </>
  );
}
