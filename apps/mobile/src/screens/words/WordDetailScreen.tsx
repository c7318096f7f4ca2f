import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { Headword } from '../../components/Headword';
import { IconButton } from '../../components/IconButton';
import { MenuRow, RowGroup } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { getHeadword, type StudyWord } from '../../domain/studyWord';
import { selectWordsById } from '../../store/content/contentSelectors';
import { selectBook } from '../../store/content/contentSlice';
import { selectOtherCopies } from '../../store/content/searchSelectors';
import { useAppSelector } from '../../store/hooks';
import { CardStatusBadge } from '../common/CardStatusBadge';
import { WordMeaning } from '../common/WordMeaning';
import { WordReading } from '../common/WordReading';
import { CardProgress } from './CardProgress';

export function WordDetailScreen({ route }: StaticScreenProps<{ wordId: string }>): ReactElement {
  const { wordId } = route.params;
  const navigation = useNavigation();
  const word = useAppSelector((state) => selectWordsById(state).get(wordId));

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {word?.bookId === null && (
          <IconButton
            icon={Pencil}
            label="编辑"
            onPress={() => navigation.navigate('CustomWordForm', { wordId })}
          />
        )}
      </TopBar>
      <ScreenBody key={wordId}>
        {word === undefined ? (
          <StatusView
            icon={BookX}
            title="这个词现在看不了"
            message="它已被删除，或者所在的词书需要会员"
            action={{ label: '回到上一页', onPress: navigation.goBack }}
          />
        ) : (
          <WordDetail word={word} />
        )}
      </ScreenBody>
    </Screen>
  );
}

function WordDetail({ word }: { word: StudyWord }): ReactElement {
  const navigation = useNavigation();
  const otherCopies = useAppSelector((state) => selectOtherCopies(state, word));
  return (
    <>
      <View className="gap-2">
        <Headword text={getHeadword(word)} maxFontSize={48} />
        <WordReading word={word} hasPitchDiagram />
      </View>
      <Divider />
      <WordMeaning word={word} />
      <Section title="记忆进度">
        <CardProgress wordId={word.id} />
      </Section>
      <Section title="所在词书">
        <RowGroup>
          <SourceRow word={word} />
          {otherCopies.map((copy) => (
            <SourceRow
              key={copy.id}
              word={copy}
              onPress={() => navigation.navigate('WordDetail', { wordId: copy.id })}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

function SourceRow({ word, onPress }: { word: StudyWord; onPress?: () => void }): ReactElement {
  const book = useAppSelector((state) => selectBook(state, word.bookId));
  return (
    <MenuRow
      title={book?.title ?? '我的单词'}
      description={word.lesson === null ? undefined : `第 ${word.lesson} 课`}
      accessory={onPress !== undefined && <CardStatusBadge wordId={word.id} />}
      onPress={onPress}
    />
  );
}
