import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { MenuRow, RowGroup } from '../../components/Rows';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { formatCount } from '../../domain/formatting';
import {
  MAX_IMPORT_ROW_COUNT,
  parseWordTable,
  type TableFailure,
  type WordTable,
} from '../../domain/import/wordTable';

const ROW_LIMIT_LABEL = `${formatCount(MAX_IMPORT_ROW_COUNT)} 行`;

function describeFailure(failure: TableFailure): string {
  switch (failure.code) {
    case 'empty':
      return '这里还没有单词，请先粘贴';
    case 'tooLong':
      return '内容太长了，请分几次导入';
    case 'tooManyRows':
      return `一次最多导入 ${ROW_LIMIT_LABEL}，请分几次导入`;
    case 'singleColumn':
      return '每行至少要有假名和释义，请用逗号或制表符分开';
    case 'unbalancedQuotes':
      return `第 ${failure.lineNumber} 行的引号 " 不完整，请补全或删掉`;
  }
}

interface ImportPasteStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onParse: (table: WordTable) => void;
}

export function ImportPasteStep({
  text,
  onChangeText,
  onParse,
}: ImportPasteStepProps): ReactElement {
  const [initialText] = useState(text);
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setError(undefined);
    onChangeText(nextText);
  }

  function parseText(): void {
    const result = parseWordTable(text);
    if ('code' in result) {
      setError(describeFailure(result));
    } else {
      onParse(result);
    }
  }

  return (
    <>
      <ScreenBody>
        <TextField
          label="粘贴单词"
          hint={`每行一个，最多 ${ROW_LIMIT_LABEL}`}
          placeholder={'例：\n桜，さくら，樱花\n約束，やくそく，约定；承诺\nコーヒー，咖啡'}
          multiline
          numberOfLines={8}
          defaultValue={initialText}
          error={error}
          onChangeText={changeText}
        />
        <Section title="可以从这些地方复制">
          <RowGroup>
            <MenuRow
              icon={Table}
              title="Excel、WPS 表格"
              description="要有假名和释义，汉字和笔记选填。列的顺序不限，表头可有可无。"
            />
            <MenuRow
              icon={Layers}
              title="Anki"
              description="导出为“纯文本格式的笔记”，再复制全部内容。注音会自动识别。"
            />
            <MenuRow
              icon={PenLine}
              title="备忘录"
              description="各项之间用逗号隔开。一个词有多个意思时，用分号隔开。"
            />
          </RowGroup>
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button label="预览" onPress={parseText} flex={1} />
      </ScreenFooter>
    </>
  );
}
