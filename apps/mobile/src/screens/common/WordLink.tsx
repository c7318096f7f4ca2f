import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { WordRow } from '../../components/WordRow';
import type { StudyWord } from '../../domain/studyWord';
import { CardStatusBadge } from './CardStatusBadge';

interface WordLinkProps {
  word: StudyWord;
  /** Replaces the card's status. */
  accessory?: ReactNode;
}

/** The row of every word list; it opens the word's detail. */
export function WordLink({ word, accessory }: WordLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <WordRow
      word={word}
      accessory={accessory ?? <CardStatusBadge wordId={word.id} />}
      onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
    />
  );
}
