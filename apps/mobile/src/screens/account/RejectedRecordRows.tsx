import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { RowGroup } from '../../components/Rows';
import { WordRow } from '../../components/WordRow';
import type { ChangeSet } from '../../sync/changeSet';
import { ChangeCountRows } from './ChangeCountRows';

const MAX_LISTED_WORD_COUNT = 20;

/** Counts the rejected records by type, and lists the custom words, which an edit can repair. */
export function RejectedRecordRows({ changes }: { changes: ChangeSet }): ReactElement {
  const navigation = useNavigation();
  const editableWords = changes.records.customWords.filter((word) => !word.deleted);
  return (
    <>
      <ChangeCountRows changes={changes} />
      {editableWords.length > 0 && (
        <RowGroup>
          {editableWords.slice(0, MAX_LISTED_WORD_COUNT).map((word) => (
            <View key={word.id}>
              <Divider />
              <WordRow
                word={word}
                accessory={<Badge label="去修改" tone="primary" />}
                onPress={() => navigation.navigate('CustomWordForm', { wordId: word.id })}
              />
            </View>
          ))}
        </RowGroup>
      )}
    </>
  );
}
