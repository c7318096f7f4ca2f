import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { TopBar } from '../../components/TopBar';
import type { WordContent } from '../../domain/customWord';
import { formatCount } from '../../domain/formatting';
import type { WordTable } from '../../domain/import/wordTable';
import { useAppDispatch } from '../../store/hooks';
import { addCustomWords, deleteCustomWords } from '../../store/words/customWordThunks';
import { ImportPasteStep } from './ImportPasteStep';
import { ImportPreviewStep } from './ImportPreviewStep';
import { useDiscardGuard } from './useDiscardGuard';

export function ImportWordsScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [text, setText] = useState('');
  const [table, setTable] = useState<WordTable | null>(null);
  const { discardSheet, commitAndLeave } = useDiscardGuard(
    text.trim() !== '',
    '粘贴的单词还没有导入',
  );

  function importWords(contents: WordContent[]): void {
    commitAndLeave(() => {
      const words = dispatch(addCustomWords(contents));
      showSnackbar({
        message: `已导入 ${formatCount(words.length)} 个单词`,
        action: { label: '撤销', onPress: () => dispatch(deleteCustomWords(words)) },
      });
    });
  }

  return (
    <Screen>
      <TopBar title="批量导入" onClose={navigation.goBack} />
      {table === null ? (
        <ImportPasteStep text={text} onChangeText={setText} onParse={setTable} />
      ) : (
        <ImportPreviewStep
          table={table}
          onChangeMapping={(mapping) => setTable({ ...table, mapping })}
          onEdit={() => setTable(null)}
          onImport={importWords}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
