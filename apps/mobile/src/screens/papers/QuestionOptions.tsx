import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PaperQuestion } from '../../api/generated/types.gen';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { hasChineseOptions } from '../../domain/paperText';
import { NumberMarker } from './NumberMarker';
import { PaperText } from './PaperText';

/** One longer option puts all four in the smaller size. */
const MAX_SHORT_OPTION_LENGTH = 12;

interface QuestionOptionsProps {
  question: PaperQuestion;
  chosenIndex: number | null;
  onChoose: (optionIndex: number) => void;
}

export function QuestionOptions({
  question,
  chosenIndex,
  onChoose,
}: QuestionOptionsProps): ReactElement {
  const isCompact = useIsCompact();
  const sizeClasses = isCompact ? 'min-h-[50px] py-2' : 'min-h-[60px] py-3';
  const isChinese = hasChineseOptions(question);
  const hasLongOption = question.options.some((option) => option.length > MAX_SHORT_OPTION_LENGTH);
  return (
    <View role="radiogroup" aria-label="选项" className={isCompact ? 'gap-2' : 'gap-3'}>
      {question.options.map((option, index) => {
        const isChosen = index === chosenIndex;
        const colorClasses = isChosen
          ? 'border-primary bg-primary-tint'
          : 'border-border bg-surface';
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={option}
            aria-checked={isChosen}
            accessibilityLanguage={isChinese ? 'zh-CN' : 'ja-JP'}
            onPress={() => onChoose(index)}
            className={`flex-row items-center gap-3 rounded-card border px-4 ${sizeClasses} ${colorClasses}`}
          >
            <NumberMarker value={index + 1} variant={isChosen ? 'primary' : 'neutral'} />
            <PaperText
              text={option}
              isChinese={isChinese}
              variant={hasLongOption ? 'paragraph' : 'sentence'}
              color={isChosen ? 'primary' : 'foreground'}
              className="flex-1"
            />
          </Touchable>
        );
      })}
    </View>
  );
}
