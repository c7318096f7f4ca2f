import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Fragment, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { JapaneseText } from '../../components/JapaneseText';
import { Notice } from '../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Emphasis, Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SpellingResult } from '../../domain/spelling';
import { describeMisspelling } from '../../domain/spellingFeedback';
import { getSpokenText, type StudyWord } from '../../domain/studyWord';
import { SpeechButton } from '../common/SpeechButton';
import { useSpeech } from '../common/useSpeech';
import { useTapGuard } from '../common/useTapGuard';
import { SpellingPrompt } from './SpellingPrompt';

interface SpellingFeedbackProps {
  word: StudyWord;
  result: SpellingResult;
  nextAction: ButtonAction;
}

export function SpellingFeedback({
  word,
  result,
  nextAction,
}: SpellingFeedbackProps): ReactElement {
  const guardTap = useTapGuard();
  const { speakAutomatically } = useSpeech();
  const { isCorrect } = result;
  const resultText = isCorrect ? { title: '拼写正确' } : describeMisspelling(result);

  // The notice announces a mistake itself.
  useAnnouncement(isCorrect ? resultText.title : undefined);
  useEffect(() => {
    speakAutomatically(getSpokenText(word));
  }, [speakAutomatically, word]);

  return (
    <>
      <ScreenBody>
        <SpellingPrompt word={word} borderClass={isCorrect ? 'border-primary' : 'border-danger'}>
          <TypedKana result={result} />
        </SpellingPrompt>
        <FadeInView>
          <View className="gap-5">
            <Notice
              icon={isCorrect ? CircleCheck : CircleX}
              tone={isCorrect ? 'primary' : 'danger'}
              {...resultText}
            />
            <View className="flex-row items-center gap-3 px-1">
              <View className="flex-1">
                {word.kanji !== null && <JapaneseText variant="display">{word.kanji}</JapaneseText>}
                <ExpectedKana result={result} isHeadword={word.kanji === null} />
              </View>
              <SpeechButton text={getSpokenText(word)} />
            </View>
          </View>
        </FadeInView>
      </ScreenBody>
      <ScreenFooter>
        <Button label={nextAction.label} onPress={() => guardTap(nextAction.onPress)} flex={1} />
      </ScreenFooter>
    </>
  );
}

/** The learner's answer, with each wrong kana underlined and a blank for each missing one. */
function TypedKana({ result }: { result: SpellingResult }): ReactElement {
  const { isCorrect, typedKana, expectedKana, edits } = result;
  if (typedKana === '') {
    return (
      <Typography color="muted" className="text-center">
        没有作答
      </Typography>
    );
  }
  return (
    <JapaneseText variant="display" weight="regular" className="px-3 py-1 text-center">
      {/* The empty last item carries the blank for a missing ending. */}
      {[...(isCorrect ? expectedKana : typedKana), ''].map((kana, index) => {
        const editsAtIndex = edits.filter((edit) => edit.typedIndex === index);
        return (
          <Fragment key={index}>
            {editsAtIndex.some((edit) => edit.typed === '') && (
              <Emphasis color="danger">＿</Emphasis>
            )}
            {editsAtIndex.some((edit) => edit.typed !== '') ? (
              <Emphasis color="danger" className="underline">
                {kana}
              </Emphasis>
            ) : (
              kana
            )}
          </Fragment>
        );
      })}
    </JapaneseText>
  );
}

function ExpectedKana({
  result,
  isHeadword,
}: {
  result: SpellingResult;
  isHeadword: boolean;
}): ReactElement {
  const markedIndexes = result.edits
    .filter((edit) => edit.expected !== '')
    .map((edit) => edit.expectedIndex);
  return (
    <JapaneseText variant={isHeadword ? 'display' : 'sentence'}>
      {[...result.expectedKana].map((kana, index) =>
        markedIndexes.includes(index) ? <Emphasis key={index}>{kana}</Emphasis> : kana,
      )}
    </JapaneseText>
  );
}
