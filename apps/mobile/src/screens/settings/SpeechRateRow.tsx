import Gauge from 'lucide-react-native/icons/gauge';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { JapaneseText } from '../../components/JapaneseText';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Typography } from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import type { SpeechOutcome } from '../../services/speech';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { saveSettings } from '../../store/settings/settingsThunks';
import { SheetRow } from './SheetRow';

const SAMPLE_TEXT = 'ありがとうございます';

function formatRate(rate: number): string {
  return rate === 1 ? '正常' : `${rate}×`;
}

const RATE_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5].map((value) => ({
  value,
  label: formatRate(value),
}));

export function SpeechRateRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { speech } = useServices();
  const { speechRate } = useAppSelector(selectSettings);
  // The sheet would cover the snackbar of `useSpeech`, so a failure is shown inside it.
  const [outcome, setOutcome] = useState<SpeechOutcome>();

  async function speakSample(rate: number): Promise<void> {
    setOutcome(await speech.speak({ text: SAMPLE_TEXT, language: 'ja-JP', rate }));
  }

  function changeRate(rate: number): void {
    dispatch(saveSettings({ speechRate: rate }));
    speakSample(rate);
  }

  return (
    <SheetRow icon={Gauge} title="语速" value={formatRate(speechRate)}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <JapaneseText variant="sentence">{SAMPLE_TEXT}</JapaneseText>
          <Typography variant="caption" color="muted">
            选一个语速，听听这句话
          </Typography>
        </View>
        <IconButton
          icon={Volume2}
          label="试听"
          variant="tinted"
          onPress={() => speakSample(speechRate)}
        />
      </View>
      <SegmentedControl options={RATE_OPTIONS} value={speechRate} onChange={changeRate} />
      {outcome === 'missingVoice' && (
        <Notice
          icon={VolumeX}
          tone="warning"
          title="请在系统设置中安装日语语音"
          action={{ label: '去设置', onPress: () => speech.openVoiceSettings() }}
        />
      )}
      {outcome === 'failed' && <Notice icon={VolumeX} tone="danger" title="朗读失败，请重试" />}
    </SheetRow>
  );
}
