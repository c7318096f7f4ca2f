import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { listeningOptionsChanged, selectListeningOptions } from '../../store/focus/focusSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const GAP_OPTIONS = [1, 2, 3, 5, 8].map((value) => ({ value, label: `${value} 秒` }));
const REPEAT_OPTIONS = [1, 2, 3, 5].map((value) => ({ value, label: `${value} 遍` }));

export function PlayerOptions(): ReactElement {
  const dispatch = useAppDispatch();
  const { gapSeconds, repeatCount, isLooping } = useAppSelector(selectListeningOptions);
  const [visibleSheet, setVisibleSheet] = useState<'gap' | 'repeat' | null>(null);

  return (
    <View className="flex-row gap-2">
      <Button
        label={`${gapSeconds} 秒`}
        caption="间隔"
        variant="secondary"
        onPress={() => setVisibleSheet('gap')}
        flex={1}
      />
      <Button
        label={`${repeatCount} 遍`}
        caption="每词朗读"
        variant="secondary"
        onPress={() => setVisibleSheet('repeat')}
        flex={1}
      />
      <Button
        label={isLooping ? '开' : '关'}
        caption="列表循环"
        variant={isLooping ? 'tinted' : 'secondary'}
        onPress={() => dispatch(listeningOptionsChanged({ isLooping: !isLooping }))}
        flex={1}
      />
      <OptionSheet
        title="每遍读完后间隔"
        options={GAP_OPTIONS}
        value={gapSeconds}
        onChange={(value) => dispatch(listeningOptionsChanged({ gapSeconds: value }))}
        isVisible={visibleSheet === 'gap'}
        onClose={() => setVisibleSheet(null)}
      />
      <OptionSheet
        title="每个词朗读几遍"
        options={REPEAT_OPTIONS}
        value={repeatCount}
        onChange={(value) => dispatch(listeningOptionsChanged({ repeatCount: value }))}
        isVisible={visibleSheet === 'repeat'}
        onClose={() => setVisibleSheet(null)}
      />
    </View>
  );
}
