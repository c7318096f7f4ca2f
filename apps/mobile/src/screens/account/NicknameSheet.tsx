import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_NICKNAME_LENGTH } from '../../domain/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { saveSettings } from '../../store/settings/settingsThunks';

export function NicknameSheet({ isVisible, onClose }: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const savedNickname = useAppSelector(selectSettings).nickname;
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function changeDraft(text: string | null): void {
    setDraft(text);
    setError(undefined);
  }

  function closeSheet(): void {
    changeDraft(null);
    onClose();
  }

  function saveNickname(): void {
    const nickname = draft?.trim() ?? savedNickname;
    if ([...nickname].length > MAX_NICKNAME_LENGTH) {
      setError(`昵称最多 ${MAX_NICKNAME_LENGTH} 个字`);
      return;
    }
    dispatch(saveSettings({ nickname }));
    closeSheet();
  }

  return (
    <Sheet
      title="修改昵称"
      isVisible={isVisible}
      onClose={closeSheet}
      footer={<Button label="保存" onPress={saveNickname} flex={1} />}
    >
      <NicknameField
        text={draft ?? savedNickname}
        error={error}
        onChangeText={changeDraft}
        onSubmitEditing={saveNickname}
      />
    </Sheet>
  );
}

interface NicknameFieldProps {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

/** Reads `text` once per mount, so the draft survives when a resize remounts the sheet. */
function NicknameField({ text, ...fieldProps }: NicknameFieldProps): ReactElement {
  const [initialText] = useState(text);
  return (
    <TextField
      {...fieldProps}
      label="昵称"
      hint="会显示在排行榜上"
      placeholder="留空则使用默认昵称"
      defaultValue={initialText}
      autoFocus
      enterKeyHint="done"
    />
  );
}
