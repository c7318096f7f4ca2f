import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { CustomWord } from '../../api/generated/types.gen';
import { DecisionSheet } from '../../components/DecisionSheet';
import { IconButton } from '../../components/IconButton';
import { getHeadword } from '../../domain/studyWord';

interface DeleteWordButtonProps {
  word: CustomWord;
  onDelete: (word: CustomWord) => void;
}

export function DeleteWordButton({ word, onDelete }: DeleteWordButtonProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  function confirmDeletion(): void {
    setIsVisible(false);
    onDelete(word);
  }

  return (
    <>
      <IconButton icon={Trash} label="删除单词" onPress={openSheet} />
      <DecisionSheet
        isVisible={isVisible}
        title="删除这个单词？"
        message={`「${getHeadword(word)}」和它的复习进度都会删除，无法恢复`}
        confirmLabel="删除"
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
