import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { MenuRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { findRequiredGoal } from '../../domain/examPlan';
import { formatDate } from '../../domain/formatting';
import { getBookPlan } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { saveBookPlan } from '../../store/settings/settingsThunks';
import { selectRemainingWork } from '../../store/study/studySelectors';
import { ExamDatePicker } from './ExamDatePicker';
import { ExamForecast } from './ExamForecast';

interface ExamPlanRowProps {
  bookId: string;
  onGoalChange: (goal: number) => void;
}

export function ExamPlanRow({ bookId, onGoalChange }: ExamPlanRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const work = useAppSelector((state) => selectRemainingWork(state, bookId));
  const { targetDate } = getBookPlan(useAppSelector(selectSettings), bookId);
  const savedDate = targetDate !== null && targetDate > work.today ? targetDate : null;
  const [isVisible, setIsVisible] = useState(false);
  const [draftDate, setDraftDate] = useState(savedDate);
  const requiredGoal = draftDate === null ? null : findRequiredGoal(work, draftDate);

  function openSheet(): void {
    setDraftDate(savedDate);
    setIsVisible(true);
  }

  function saveTargetDate(date: string | null): void {
    dispatch(saveBookPlan(bookId, { targetDate: date }));
    if (date !== null && requiredGoal !== null) {
      onGoalChange(requiredGoal);
    }
    setIsVisible(false);
  }

  const footer = (
    <>
      {savedDate !== null && (
        <Button
          label="取消计划"
          variant="secondary"
          onPress={() => saveTargetDate(null)}
          flex={1}
        />
      )}
      <Button
        label="按这个计划学"
        isDisabled={requiredGoal === null}
        onPress={() => saveTargetDate(draftDate)}
        flex={2}
      />
    </>
  );

  return (
    <>
      <MenuRow
        icon={CalendarDays}
        title="考试计划"
        value={savedDate === null ? '未设置' : formatDate(savedDate, work.today)}
        onPress={openSheet}
      />
      <Sheet
        title="哪天考试？"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        footer={footer}
      >
        <ExamDatePicker today={work.today} value={draftDate} onChange={setDraftDate} />
        {draftDate === null ? (
          <Typography color="secondary">选好日期，就能算出每天要学多少</Typography>
        ) : (
          <ExamForecast work={work} targetDate={draftDate} requiredGoal={requiredGoal} />
        )}
      </Sheet>
    </>
  );
}
