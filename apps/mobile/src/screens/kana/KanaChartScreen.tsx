import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChipTabs } from '../../components/ChipTabs';
import type { Option } from '../../components/options';
import { Screen, ScreenBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import type { KanaGroup, KanaScript } from '../../domain/kanaChart';
import { KanaGrid } from './KanaGrid';

const SCRIPT_OPTIONS: Option<KanaScript>[] = [
  { value: 'hiragana', label: '平假名' },
  { value: 'katakana', label: '片假名' },
];

const GROUP_OPTIONS: Option<KanaGroup>[] = [
  { value: 'basic', label: '清音' },
  { value: 'voiced', label: '浊音 · 半浊音' },
  { value: 'contracted', label: '拗音' },
];

const GROUP_DESCRIPTIONS: Record<KanaGroup, string> = {
  basic: '横为行，竖为段，点一下假名就能听发音',
  voiced: '右上角加两点是浊音，加小圆圈是半浊音',
  contracted: '后一个假名要写小，两个假名合起来只读一拍',
};

export function KanaChartScreen(): ReactElement {
  const navigation = useNavigation();
  const [script, setScript] = useState<KanaScript>('hiragana');
  const [group, setGroup] = useState<KanaGroup>('basic');

  return (
    <Screen>
      <TopBar title="五十音图" onBack={navigation.goBack}>
        <View className="mr-2.5 w-36">
          <SegmentedControl options={SCRIPT_OPTIONS} value={script} onChange={setScript} />
        </View>
      </TopBar>
      <ChipTabs options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <ScreenBody key={group}>
        <View className="gap-3">
          <Typography variant="caption" color="muted">
            {GROUP_DESCRIPTIONS[group]}
          </Typography>
          <KanaGrid group={group} script={script} />
        </View>
      </ScreenBody>
    </Screen>
  );
}
