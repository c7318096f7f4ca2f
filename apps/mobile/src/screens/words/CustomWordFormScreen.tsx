import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { CustomWord } from '../../api/generated/types.gen';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { TopBar } from '../../components/TopBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  createDraft,
  createDraftFromQuery,
  getDuplicateKey,
  type WordContent,
} from '../../domain/customWord';
import { getHeadword } from '../../domain/studyWord';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectCustomWords } from '../../store/records/recordSelectors';
import { customWordSchema } from '../../store/words/customWordSchema';
import { selectDuplicateKeys } from '../../store/words/customWordSelectors';
import {
  addCustomWords,
  deleteCustomWords,
  updateCustomWord,
} from '../../store/words/customWordThunks';
import { CustomWordFields } from './CustomWordFields';
import { DeleteWordButton } from './DeleteWordButton';
import { useDiscardGuard } from './useDiscardGuard';

export function CustomWordFormScreen({
  route,
}: StaticScreenProps<{ wordId?: string; searchQuery?: string }>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  // Read once, so that a sync cannot replace the text that is being edited.
  const [editedWord] = useState(() =>
    selectCustomWords(store.getState()).find((word) => word.id === route.params.wordId),
  );
  const [addedCount, setAddedCount] = useState(0);
  const form = useForm({
    resolver: zodResolver(customWordSchema),
    defaultValues: editedWord
      ? createDraft(editedWord)
      : createDraftFromQuery(route.params.searchQuery ?? ''),
    // Uncommitted IME text is not kana yet.
    reValidateMode: 'onSubmit',
  });
  const { discardSheet, commitAndLeave } = useDiscardGuard(
    form.formState.isDirty,
    '刚才填写的内容还没有保存',
  );
  const addedText = addedCount > 0 ? `已添加 ${addedCount} 个` : undefined;
  useAnnouncement(addedText);

  function submitWord(onValid: (content: WordContent) => void): void {
    form.handleSubmit((content) => {
      const key = getDuplicateKey(content);
      const isKeyUnchanged = editedWord !== undefined && key === getDuplicateKey(editedWord);
      if (!isKeyUnchanged && selectDuplicateKeys(store.getState()).has(key)) {
        form.setError('kana', { message: '我的单词里已经有这个词了' }, { shouldFocus: true });
      } else {
        onValid(content);
      }
    })();
  }

  function saveAndLeave(content: WordContent): void {
    commitAndLeave(() => {
      dispatch(editedWord ? updateCustomWord(editedWord, content) : addCustomWords([content]));
      showSnackbar({ message: `已保存「${getHeadword(content)}」` });
    });
  }

  function saveAndContinue(content: WordContent): void {
    dispatch(addCustomWords([content]));
    form.reset(createDraft());
    setAddedCount(addedCount + 1);
  }

  function deleteWord(word: CustomWord): void {
    const isAboveDetail = navigation.getState()?.routes.at(-2)?.name === 'WordDetail';
    commitAndLeave(() => dispatch(deleteCustomWords([word])), isAboveDetail ? 2 : 1);
    showSnackbar({ message: `已删除「${getHeadword(word)}」` });
  }

  return (
    <Screen>
      <TopBar title={editedWord ? '编辑单词' : '添加单词'} onBack={navigation.goBack}>
        {editedWord && <DeleteWordButton word={editedWord} onDelete={deleteWord} />}
        {/* The keyboard stays open between words and would cover a snackbar. */}
        {addedText !== undefined && (
          <View className="pr-2.5">
            <Badge label={addedText} tone="primary" icon={Check} />
          </View>
        )}
      </TopBar>
      <ScreenBody key={addedCount}>
        <FormProvider {...form}>
          <CustomWordFields hasAutoFocus={!editedWord} />
        </FormProvider>
      </ScreenBody>
      <ScreenFooter>
        {!editedWord && (
          <Button
            label="保存并继续"
            variant="secondary"
            onPress={() => submitWord(saveAndContinue)}
            flex={2}
          />
        )}
        <Button label="保存" onPress={() => submitWord(saveAndLeave)} flex={3} />
      </ScreenFooter>
      {discardSheet}
    </Screen>
  );
}
