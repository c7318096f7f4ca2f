import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { WORD_FIELD_LABELS, WORD_FIELDS, type WordField } from '../../domain/customWord';
import { assignColumn, type ColumnMapping } from '../../domain/import/columns';
import type { WordTable } from '../../domain/import/wordTable';

const MAX_SAMPLE_LENGTH = 8;

function formatColumnName(index: number | undefined): string {
  return index === undefined ? '无' : `第 ${index + 1} 列`;
}

function describeColumn({ index, sample }: WordTable['columns'][number]): string {
  const characters = [...sample.replace(/\n/g, ' ')];
  const ellipsis = characters.length > MAX_SAMPLE_LENGTH ? '…' : '';
  return `${formatColumnName(index)}（${characters.slice(0, MAX_SAMPLE_LENGTH).join('')}${ellipsis}）`;
}

interface ColumnPickerProps {
  table: WordTable;
  onChange: (mapping: ColumnMapping) => void;
}

/** Shows the column of each field and the unused columns, and lets the learner correct them. */
export function ColumnPicker({ table, onChange }: ColumnPickerProps): ReactElement {
  const mappedIndexes = Object.values(table.mapping);
  const unusedColumns = table.columns.filter(({ index }) => !mappedIndexes.includes(index));
  return (
    <Section title="对应的列">
      <View className="flex-row gap-2">
        {WORD_FIELDS.map((field) => (
          <FieldTile key={field} field={field} table={table} onChange={onChange} />
        ))}
      </View>
      {!table.hasHeader && (
        <Typography variant="caption" color="warning">
          没有表头，各列是按内容推测的，请核对
        </Typography>
      )}
      {unusedColumns.length > 0 && (
        <Typography variant="caption" color="muted" numberOfLines={3}>
          {`不导入：${unusedColumns.map(describeColumn).join('、')}`}
        </Typography>
      )}
    </Section>
  );
}

function FieldTile({
  field,
  table,
  onChange,
}: ColumnPickerProps & { field: WordField }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const label = WORD_FIELD_LABELS[field];
  const columnIndex = table.mapping[field];
  const options = [
    ...table.columns.map((column) => ({ value: column.index, label: describeColumn(column) })),
    { value: undefined, label: '没有这一列' },
  ];

  return (
    <View className="flex-1">
      <Touchable
        aria-label={`${label}，${formatColumnName(columnIndex)}`}
        onPress={() => setIsVisible(true)}
        fillsContainer
        containerClassName="grow"
        className="items-center gap-0.5 rounded-button bg-fill px-1 py-2.5"
      >
        <Typography variant="heading">{label}</Typography>
        <View className="max-w-full flex-row items-center gap-0.5">
          <Typography variant="caption" color="secondary" className="shrink">
            {formatColumnName(columnIndex)}
          </Typography>
          <Icon source={ChevronDown} size={13} color="secondary" />
        </View>
      </Touchable>
      <OptionSheet
        isVisible={isVisible}
        title={`${label}在哪一列？`}
        options={options}
        value={columnIndex}
        onChange={(index) => onChange(assignColumn(table.mapping, field, index))}
        onClose={() => setIsVisible(false)}
      />
    </View>
  );
}
