import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LiveText } from '../../components/LiveText';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  countUnanswered,
  type DraftPosition,
  getChosenIndex,
  type PaperDraft,
} from '../../domain/paperDraft';
import { GuardedButton } from '../common/GuardedButton';
import { getEndSectionLabel } from './paperLabels';

interface SheetContent {
  title: string;
  message: string;
  secondaryAction: ButtonAction;
  primaryAction: ButtonAction;
}

interface QuestionGridProps {
  draft: PaperDraft;
  position: DraftPosition;
  onSelectQuestion: (questionIndex: number) => void;
}

interface AnswerSheetProps extends SheetControlProps, QuestionGridProps {
  /** The confirmation is a state of this sheet, because a sheet cannot open another one. */
  isConfirming: boolean;
  onRequestEnd: () => void;
  onConfirmEnd: () => void;
}

export function AnswerSheet({
  isVisible,
  onClose,
  isConfirming,
  onRequestEnd,
  onConfirmEnd,
  ...gridProps
}: AnswerSheetProps): ReactElement {
  const { section, isLastSection } = gridProps.position;
  const unansweredCount = countUnanswered(gridProps.draft, section);

  const resumeAction = { label: '继续作答', onPress: onClose };
  const confirmAction = { label: isLastSection ? '确认交卷' : '确认结束', onPress: onConfirmEnd };

  function getContent(): SheetContent {
    if (!isConfirming) {
      return {
        title: '答题卡',
        message: `已答 ${section.questions.length - unansweredCount} 题 · 未答 ${unansweredCount} 题`,
        secondaryAction: resumeAction,
        primaryAction: { label: getEndSectionLabel(isLastSection), onPress: onRequestEnd },
      };
    }
    const message = isLastSection ? '交卷后不能再修改答案' : '结束后不能返回，剩余时间也不会顺延';
    if (unansweredCount === 0) {
      const secondaryAction = { ...resumeAction, label: '再检查一下' };
      return { title: '本科目已全部作答', message, secondaryAction, primaryAction: confirmAction };
    }
    // The primary button covers 下一题, so repeated taps there must not end the section.
    const title = `还有 ${unansweredCount} 题未作答`;
    return { title, message, secondaryAction: confirmAction, primaryAction: resumeAction };
  }

  const { title, message, secondaryAction, primaryAction } = getContent();

  const footer = (
    <>
      <Button {...secondaryAction} variant="secondary" flex={1} />
      {primaryAction === confirmAction ? (
        <GuardedButton {...primaryAction} flex={1} />
      ) : (
        <Button {...primaryAction} flex={1} />
      )}
    </>
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} footer={footer}>
      <LiveText color="secondary">{message}</LiveText>
      <QuestionGrid {...gridProps} />
    </Sheet>
  );
}

function QuestionGrid({ draft, position, onSelectQuestion }: QuestionGridProps): ReactElement {
  return (
    <View className="-mx-1 flex-row flex-wrap">
      {position.section.questions.map((question, index) => {
        const isAnswered = getChosenIndex(draft, question) !== null;
        const isFlagged = draft.flaggedQuestionIds.includes(question.id);
        const ringClass =
          index === position.questionIndex ? 'border-foreground' : 'border-transparent';
        const colorClasses = isAnswered ? 'border-primary bg-primary' : 'border-border bg-surface';
        return (
          <Touchable
            key={question.id}
            aria-label={`第 ${index + 1} 题，${isAnswered ? '已答' : '未答'}${isFlagged ? '，已标记' : ''}`}
            onPress={() => onSelectQuestion(index)}
            containerClassName="w-1/5 p-px"
            className={`rounded-card border-2 p-0.5 ${ringClass}`}
          >
            <View
              className={`min-h-12 items-center justify-center rounded-button border ${colorClasses}`}
            >
              <Typography
                variant="heading"
                color={isAnswered ? 'on-primary' : 'secondary'}
                isTabular
              >
                {index + 1}
              </Typography>
              {isFlagged && (
                <View className="absolute right-1 top-1">
                  <Icon
                    source={Flag}
                    size={13}
                    color={isAnswered ? 'on-primary' : 'warning'}
                    isFilled
                  />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
