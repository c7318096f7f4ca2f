import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { PlainInput } from '../../components/TextField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  // Null on the first render, so that the field appears before the index is built.
  const deferredQuery = useDeferredValue<string | null>(query.trim(), null);

  function clearQuery(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    setQuery('');
  }

  return (
    <Screen>
      <View className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-4">
        <IconButton icon={ArrowLeft} label="返回" onPress={navigation.goBack} />
        <View className="flex-1 flex-row items-center gap-2 rounded-button bg-fill pl-3">
          <Icon source={Search} size={18} color="muted" />
          <PlainInput
            ref={inputRef}
            aria-label="搜索单词"
            placeholder="汉字、假名、罗马字或中文"
            autoFocus
            enterKeyHint="search"
            onChangeText={setQuery}
            className="min-h-11 min-w-0 flex-1 p-0 text-[16px]"
          />
          {query !== '' && (
            <IconButton icon={CircleX} label="清空" variant="subtle" onPress={clearQuery} />
          )}
        </View>
      </View>
      {deferredQuery !== null && <SearchResults query={deferredQuery} />}
    </Screen>
  );
}
