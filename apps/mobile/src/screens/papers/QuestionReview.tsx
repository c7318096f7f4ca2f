import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { JAPANESE_FONT_STYLE } from '../../components/JapaneseText';
import { TONE_STYLES, type ToneStyle } from '../../components/tones';
import { Typography } from '../../components/Typography';
import type { GradedQuestion, QuestionOutcome } from '../../domain/paperScore';
import { hasChineseOptions, splitQuotedSpans } from '../../domain/paperText';
import { type MarkerStyle, NumberMarker } from './NumberMarker';
import { PaperText } from './PaperText';
import { QuestionPrompt } from './QuestionPrompt';

const OUTCOME_BADGES: Record<QuestionOutcome, BadgeProps> = {
  correct: { label: '答对', tone: 'primary', icon: Check },
  wrong: { label: '答错', tone: 'danger', icon: X },
  unanswered: { label: '未答', tone: 'neutral', icon: Minus },
};

type OptionStyle = ToneStyle & { marker: MarkerStyle; label?: string };

function getOptionStyle(isCorrect: boolean, isChosen: boolean): OptionStyle {
  const label = isChosen ? '你的答案' : '正确答案';
  if (isCorrect) {
    return { ...TONE_STYLES.primary, marker: { variant: 'primary', icon: Check }, label };
  }
  if (isChosen) {
    return { ...TONE_STYLES.danger, marker: { variant: 'danger', icon: X }, label };
  }
  return { backgroundClass: 'bg-transparent', color: 'secondary', marker: { variant: 'neutral' } };
}

interface QuestionReviewProps {
  item: GradedQuestion;
  /** The passage is left out when the question above has shown it. */
  isPassageRepeated: boolean;
}

export function QuestionReview({ item, isPassageRepeated }: QuestionReviewProps): ReactElement {
  const { question, sectionName, questionNumber, outcome } = item;
  return (
    <View className="gap-3 py-5">
      <View className="flex-row items-center gap-2">
        <Typography role="heading" variant="heading" className="flex-1">
          {`${sectionName} 第 ${questionNumber} 题`}
        </Typography>
        <Badge {...OUTCOME_BADGES[outcome]} />
      </View>
      <QuestionPrompt
        stem={question.stem}
        passage={isPassageRepeated ? null : question.passage}
        isCompact
      />
      <GradedOptions {...item} />
      {question.explanation !== '' && <Explanation text={question.explanation} />}
    </View>
  );
}

function GradedOptions({ question, chosenIndex }: GradedQuestion): ReactElement {
  const isChinese = hasChineseOptions(question);
  return (
    <View className="gap-1">
      {question.options.map((option, index) => {
        const { backgroundClass, color, marker, label } = getOptionStyle(
          index === question.answerIndex,
          index === chosenIndex,
        );
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label ?? `选项 ${index + 1}`}：${option}`}
            className={`flex-row items-center gap-3 rounded-button px-3 py-2 ${backgroundClass}`}
          >
            <NumberMarker value={index + 1} {...marker} />
            <PaperText
              text={option}
              isChinese={isChinese}
              variant="paragraph"
              color={color}
              className="flex-1"
            />
            {label !== undefined && (
              <Typography variant="micro" weight="bold" color={color}>
                {label}
              </Typography>
            )}
          </View>
        );
      })}
    </View>
  );
}

function Explanation({ text }: { text: string }): ReactElement {
  return (
    <View className="gap-1 rounded-button border border-border px-3.5 py-3">
      <Typography variant="caption" weight="bold" color="muted">
        解析
      </Typography>
      <Typography>
        {splitQuotedSpans(text).map((span, index) => (
          <Text key={index} style={span.isMarked && JAPANESE_FONT_STYLE}>
            {span.text}
          </Text>
        ))}
      </Typography>
    </View>
  );
}
