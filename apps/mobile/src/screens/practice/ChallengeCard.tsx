import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Headword } from '../../components/Headword';
import { Icon } from '../../components/Icon';
import { JapaneseText } from '../../components/JapaneseText';
import { ScreenBody } from '../../components/Screen';
import { TONE_STYLES } from '../../components/tones';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import type { RoundWords } from '../../domain/practicePool';
import { buildChallengeQuestion, getChoiceText } from '../../domain/practiceQuestions';
import { getPromptText, getSpokenText, type StudyWord } from '../../domain/studyWord';
import { useServices } from '../../services/ServicesContext';
import { SpeechButton } from '../common/SpeechButton';
import { useSpeech } from '../common/useSpeech';
import { useTapGuard } from '../common/useTapGuard';
import { ChoiceCard, type ChoiceStatus, useChoiceFontSize } from './ChoiceCard';
import { useTimeout } from './useTimeout';

/** A wrong answer stays longer, to show the correct option and to penalize guessing. */
const OUTCOMES = {
  unanswered: { label: '选出正确的释义', icon: Zap, tone: 'neutral', durationMs: null },
  correct: { label: '答对了 +1', icon: CircleCheck, tone: 'primary', durationMs: 350 },
  wrong: { label: '答错了', icon: CircleX, tone: 'danger', durationMs: 1200 },
} as const;

type Outcome = keyof typeof OUTCOMES;

function getOutcome(word: StudyWord, chosenOption: StudyWord | null): Outcome {
  if (chosenOption === null) {
    return 'unanswered';
  }
  return chosenOption === word ? 'correct' : 'wrong';
}

interface ChallengeCardProps {
  roundWords: RoundWords;
  questionIndex: number;
  score: number;
  onAnswer: (word: StudyWord, isCorrect: boolean) => void;
  onNext: () => void;
}

export function ChallengeCard({
  roundWords,
  questionIndex,
  score,
  onAnswer,
  onNext,
}: ChallengeCardProps): ReactElement {
  const { getRandom } = useServices();
  const { speakAutomatically } = useSpeech();
  const guardTap = useTapGuard();
  const isCompact = useIsCompact();
  const [{ word, options }] = useState(() =>
    buildChallengeQuestion(roundWords, questionIndex, getRandom),
  );
  const [chosenOption, setChosenOption] = useState<StudyWord | null>(null);
  const fontSize = useChoiceFontSize('meaning', options.map(getChoiceText));
  const outcome = getOutcome(word, chosenOption);
  const promptText = getPromptText(word);
  // The space keeps the line's height until the answer.
  const revealedKanji = chosenOption === null ? '\u3000' : word.kanji;

  useEffect(() => speakAutomatically(getSpokenText(word)), [speakAutomatically, word]);
  useTimeout(onNext, OUTCOMES[outcome].durationMs);

  function chooseOption(option: StudyWord): void {
    setChosenOption(option);
    onAnswer(word, option === word);
    AccessibilityInfo.announceForAccessibility(OUTCOMES[getOutcome(word, option)].label);
  }

  function getOptionStatus(option: StudyWord): ChoiceStatus {
    if (chosenOption !== null && option === word) {
      return 'correct';
    }
    return option === chosenOption ? 'wrong' : 'idle';
  }

  return (
    <ScreenBody>
      <View className="grow items-center justify-center">
        <Headword text={promptText} />
        {word.kanji !== null && (
          <JapaneseText variant="sentence" color="secondary" className="text-center">
            {promptText === word.kanji ? word.kana : revealedKanji}
          </JapaneseText>
        )}
        <View className="pt-3">
          <SpeechButton text={getSpokenText(word)} />
        </View>
      </View>
      <View className="gap-3">
        <ResultStrip outcome={outcome} score={score} />
        {[options.slice(0, 2), options.slice(2)].map((rowOptions, rowIndex) => (
          <View key={rowIndex} className={`flex-row gap-3 ${isCompact ? 'min-h-20' : 'min-h-28'}`}>
            {rowOptions.map((option) => (
              <ChoiceCard
                key={option.id}
                kind="meaning"
                text={getChoiceText(option)}
                fontSize={fontSize}
                status={getOptionStatus(option)}
                isDisabled={chosenOption !== null}
                onPress={() => guardTap(() => chooseOption(option))}
              />
            ))}
          </View>
        ))}
      </View>
    </ScreenBody>
  );
}

function ResultStrip({ outcome, score }: { outcome: Outcome; score: number }): ReactElement {
  const { label, icon, tone } = OUTCOMES[outcome];
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`min-h-12 flex-row items-center gap-2 rounded-button px-4 ${backgroundClass}`}>
      <Icon source={icon} size={20} color={color} />
      <Typography
        color={color}
        weight={outcome === 'unanswered' ? 'regular' : 'bold'}
        className="flex-1"
      >
        {label}
      </Typography>
      <Typography variant="title" isTabular>{`${score} 分`}</Typography>
    </View>
  );
}
