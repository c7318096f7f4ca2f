import { useSnackbar } from '../../components/Snackbar';
import { getHeadword, type StudyWord } from '../../domain/studyWord';
import { useAppDispatch } from '../../store/hooks';
import { setInWrongList } from '../../store/practice/practiceThunks';

/** Returns the function that removes `words` from Wrong Words and offers to undo it. */
export function useWrongWordRemoval(): (words: StudyWord[]) => void {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return (words) => {
    const wordIds = words.map((word) => word.id);
    const onlyWord = words.length === 1 ? words[0] : undefined;
    dispatch(setInWrongList(wordIds, false));
    showSnackbar({
      message: onlyWord ? `已移除「${getHeadword(onlyWord)}」` : `已移除 ${words.length} 个词`,
      action: { label: '撤销', onPress: () => dispatch(setInWrongList(wordIds, true)) },
    });
  };
}
