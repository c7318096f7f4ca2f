import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Emphasis, Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { VirtualList } from '../../components/VirtualList';
import type { WordContent } from '../../domain/customWord';
import { formatCount } from '../../domain/formatting';
import type { ColumnMapping } from '../../domain/import/columns';
import type { WordTable } from '../../domain/import/wordTable';
import { useAppSelector } from '../../store/hooks';
import { selectDuplicateKeys } from '../../store/words/customWordSelectors';
import { buildImportPreview, type ImportPreview } from '../../store/words/importPreview';
import { GuardedButton } from '../common/GuardedButton';
import { ColumnPicker } from './ColumnPicker';
import { ImportRow } from './ImportRow';

interface ImportPreviewStepProps {
  table: WordTable;
  onChangeMapping: (mapping: ColumnMapping) => void;
  onEdit: () => void;
  onImport: (words: WordContent[]) => void;
}

export function ImportPreviewStep({
  table,
  onChangeMapping,
  onEdit,
  onImport,
}: ImportPreviewStepProps): ReactElement {
  const existingKeys = useAppSelector(selectDuplicateKeys);
  const preview = useMemo(() => buildImportPreview(table, existingKeys), [table, existingKeys]);
  const { newRows, duplicateRows, invalidRows } = preview;

  return (
    <>
      <VirtualList
        data={[...invalidRows, ...newRows, ...duplicateRows]}
        keyExtractor={(row) => String(row.lineNumber)}
        getItemType={(row) => row.status}
        renderItem={({ item }) => <ImportRow row={item} />}
        ListHeaderComponent={
          <View className="gap-5 pt-2">
            <PreviewSummary preview={preview} />
            <ColumnPicker table={table} onChange={onChangeMapping} />
            <Section title={invalidRows.length > 0 ? '逐行预览 · 有问题的在前' : '逐行预览'} />
          </View>
        }
      />
      <ScreenFooter>
        <Button label="返回修改" variant="secondary" onPress={onEdit} flex={1} />
        <GuardedButton
          label={newRows.length === 0 ? '导入' : `导入 ${formatCount(newRows.length)} 个单词`}
          isDisabled={newRows.length === 0}
          onPress={() => onImport(newRows.map((row) => row.word))}
          flex={2}
        />
      </ScreenFooter>
    </>
  );
}

function describeSkippedRows({ duplicateRows, invalidRows }: ImportPreview): string {
  const phrases = [
    invalidRows.length > 0 && `${formatCount(invalidRows.length)} 行有问题`,
    duplicateRows.length > 0 && `${formatCount(duplicateRows.length)} 行重复`,
  ].filter(Boolean);
  return phrases.length === 0 ? '导入后马上加入复习' : `${phrases.join('，')}，不会导入`;
}

function PreviewSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const wordCount = preview.newRows.length;
  useAnnouncement(`可以导入 ${wordCount} 个单词`);
  return (
    <View className="gap-0.5">
      {wordCount === 0 ? (
        <Typography variant="display">没有可导入的单词</Typography>
      ) : (
        <Typography variant="display">
          可以导入 <Emphasis>{formatCount(wordCount)} 个</Emphasis>单词
        </Typography>
      )}
      <Typography color="secondary">{describeSkippedRows(preview)}</Typography>
    </View>
  );
}
