import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../../components/Snackbar';
import { MIN_WORD_COUNTS } from '../../domain/practicePool';
import { useAppStore } from '../../store/hooks';
import { selectSourceItems } from '../../store/practice/practiceSelectors';

/** Returns the function that opens the challenge on the learned words, or says why it cannot. */
export function useOpenChallenge(): () => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  return () => {
    if (selectSourceItems(store.getState(), 'learned').length < MIN_WORD_COUNTS.Challenge) {
      showSnackbar({ message: `请先学习至少 ${MIN_WORD_COUNTS.Challenge} 个单词` });
    } else {
      navigation.navigate('Challenge', { source: 'learned' });
    }
  };
}
