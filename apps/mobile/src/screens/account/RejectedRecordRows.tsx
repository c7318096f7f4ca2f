import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { RowGroup } from '../../components/Rows';
import { WordRow } from '../../components/WordRow';
import { type ChangeSet, filterChanges } from '../../sync/changeSet';
import { ChangeCountRows } from './ChangeCountRows';

const MAX_LISTED_WORD_COUNT = 20;

/** Lists the custom words, which an edit can repair, and counts the other records by type. */
export function RejectedRecordRows({ changes }: { changes: ChangeSet }): ReactElement {
  const navigation = useNavigation();
  const listedWords = changes.records.customWords
    .filter((word) => !word.deleted)
    .slice(0, MAX_LISTED_WORD_COUNT);
  const otherChanges = filterChanges(changes, (record) =>
    listedWords.every((word) => word !== record),
  );
  return (
    <RowGroup>
      {listedWords.map((word) => (
        <View key={word.id}>
          <Divider />
          <WordRow
            word={word}
            accessory={<Badge label="去修改" tone="primary" />}
            onPress={() => navigation.navigate('CustomWordForm', { wordId: word.id })}
          />
        </View>
      ))}
      <ChangeCountRows changes={otherChanges} />
    </RowGroup>
  );
}
