import { type ComponentProps, type ReactElement, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { JapaneseText } from '../../components/JapaneseText';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  suggestKana,
  WORD_FIELD_LABELS,
  type WordDraft,
  type WordField,
} from '../../domain/customWord';

export function CustomWordFields({ hasAutoFocus }: { hasAutoFocus: boolean }): ReactElement {
  const { clearErrors, setFocus, setValue } = useFormContext<WordDraft>();
  const [replacementCount, setReplacementCount] = useState(0);

  function replaceKana(kana: string): void {
    setValue('kana', kana, { shouldDirty: true });
    clearErrors('kana');
    setFocus('kanji');
    setReplacementCount(replacementCount + 1);
  }

  return (
    <>
      <View className="gap-1">
        <WordInput
          key={replacementCount}
          name="kana"
          nextName="kanji"
          hint="可以输入罗马字再转换"
          placeholder="例：さくら"
          isJapanese
          autoFocus={hasAutoFocus && replacementCount === 0}
        />
        <KanaSuggestions onSelect={replaceKana} />
      </View>
      <WordInput name="kanji" nextName="meaningZh" hint="选填" placeholder="例：桜" isJapanese />
      <WordInput
        name="meaningZh"
        nextName="note"
        hint="多个意思用分号隔开"
        placeholder="例：樱花"
      />
      {/* iOS scrolls a multiline input above the keyboard only if it does not scroll itself. */}
      <WordInput
        name="note"
        hint="选填"
        placeholder="例句、出处或记忆方法"
        multiline
        scrollEnabled={false}
      />
    </>
  );
}

interface WordInputProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: WordField;
  /** The field that the return key focuses. */
  nextName?: WordField;
}

/** Uncontrolled: it displays a value that the form sets only after a remount. */
function WordInput({ name, nextName, ...fieldProps }: WordInputProps): ReactElement {
  const { clearErrors, getValues, setFocus } = useFormContext<WordDraft>();
  const { field, fieldState } = useController<WordDraft>({ name });
  const [defaultValue] = useState(() => getValues(name));

  function changeText(text: string): void {
    field.onChange(text);
    clearErrors(name);
  }

  return (
    <TextField
      ref={field.ref}
      label={WORD_FIELD_LABELS[name]}
      defaultValue={defaultValue}
      error={fieldState.error?.message}
      onChangeText={changeText}
      {...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}

function KanaSuggestions({ onSelect }: { onSelect: (kana: string) => void }): ReactElement | null {
  const suggestions = suggestKana(useWatch<WordDraft, 'kana'>({ name: 'kana' }));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Typography variant="caption" color="muted">
        转换为
      </Typography>
      {suggestions.map((kana) => (
        <Touchable
          key={kana}
          aria-label={`转换为 ${kana}`}
          onPress={() => onSelect(kana)}
          containerClassName="max-w-full py-[5px]"
          className="rounded-full bg-primary-tint px-4 py-1.5"
        >
          <JapaneseText weight="bold" color="primary">
            {kana}
          </JapaneseText>
        </Touchable>
      ))}
    </View>
  );
}
