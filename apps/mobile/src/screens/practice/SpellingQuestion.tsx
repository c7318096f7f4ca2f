import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, type TextInput, View } from 'react-native';

import { Button } from '../../components/Button';
import { JapaneseText } from '../../components/JapaneseText';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { PlainInput } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { isPlainKana } from '../../domain/kana';
import type { RoundWords } from '../../domain/practicePool';
import { findTypedSynonym } from '../../domain/practiceQuestions';
import { checkSpelling, previewKana, type SpellingResult } from '../../domain/spelling';
import { getHeadword, type StudyWord } from '../../domain/studyWord';
import { useTapGuard } from '../common/useTapGuard';
import { SpellingPrompt } from './SpellingPrompt';

const ROMAJI_PATTERN = /[a-zａ-ｚ]/i;

interface SpellingQuestionProps {
  word: StudyWord;
  roundWords: RoundWords;
  onAnswer: (result: SpellingResult) => void;
}

export function SpellingQuestion({
  word,
  roundWords,
  onAnswer,
}: SpellingQuestionProps): ReactElement {
  const guardTap = useTapGuard();
  const isCompact = useIsCompact();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  const [retryHint, setRetryHint] = useState<string | null>(null);
  const typedKana = previewKana(input);
  const buttonSize = isCompact ? 'compact' : 'regular';

  function changeInput(text: string): void {
    setInput(text);
    setRetryHint(null);
  }

  function requestRetry(hint: string): void {
    setRetryHint(hint);
    AccessibilityInfo.announceForAccessibility(hint);
  }

  function checkInput(): void {
    const result = checkSpelling(input, word.kana);
    const synonym = result.isCorrect ? undefined : findTypedSynonym(input, word, roundWords);
    if (synonym !== undefined) {
      inputRef.current?.clear();
      setInput('');
      requestRetry(`「${getHeadword(synonym)}」也是这个意思，换一个词试试`);
    } else if (isPlainKana(result.typedKana)) {
      onAnswer(result);
    } else {
      requestRetry('请用假名或完整的罗马字写出读音');
    }
  }

  return (
    <>
      <ScreenBody>
        <View className={isCompact ? 'gap-1' : 'gap-3'}>
          <SpellingPrompt
            word={word}
            borderClass={retryHint === null ? 'border-primary' : 'border-warning'}
          >
            <PlainInput
              ref={inputRef}
              aria-label="读音"
              isJapanese
              autoFocus
              autoComplete="off"
              spellCheck={false}
              returnKeyType="done"
              submitBehavior="submit"
              onChangeText={changeInput}
              onSubmitEditing={checkInput}
              className="grow px-3 py-1 text-center text-[26px]"
            />
          </SpellingPrompt>
          {retryHint === null && ROMAJI_PATTERN.test(input) ? (
            <JapaneseText variant="title" color="secondary" className="text-center">
              {typedKana}
            </JapaneseText>
          ) : (
            <Typography
              variant="caption"
              color={retryHint === null ? 'muted' : 'warning'}
              className="py-1 text-center"
            >
              {retryHint ?? '输入假名或罗马字，「ー」用减号输入'}
            </Typography>
          )}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="不会"
          variant="secondary"
          size={buttonSize}
          onPress={() => guardTap(() => onAnswer(checkSpelling('', word.kana)))}
          flex={1}
        />
        <Button
          label="检查"
          size={buttonSize}
          isDisabled={typedKana === ''}
          onPress={checkInput}
          flex={2}
        />
      </ScreenFooter>
    </>
  );
}
