import { useSnackbar } from '../../components/Snackbar';
import { type ExportedWord, formatWordsCsv } from '../../domain/wordExport';
import { useServices } from '../../services/ServicesContext';

/** Returns the function that shares `words` as CSV. `fileName` includes the extension. */
export function useWordExport(): (fileName: string, words: ExportedWord[]) => Promise<void> {
  const { fileSharing } = useServices();
  const showSnackbar = useSnackbar();

  return async (fileName, words) => {
    const content = formatWordsCsv(words);
    try {
      await fileSharing.shareFile({ fileName, mimeType: 'text/csv', content });
    } catch {
      showSnackbar({ message: '导出失败，请重试' });
    }
  };
}
