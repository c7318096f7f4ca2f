import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trees from 'lucide-react-native/icons/trees';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Noise } from '../../api/generated/types.gen';
import { zNoise } from '../../api/generated/zod.gen';
import { Icon, type IconSource } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  noiseStarted,
  noiseStopped,
  selectAudioFailure,
  selectNoiseStatus,
} from '../../store/focus/audioSlice';
import {
  noiseSelected,
  noiseVolumeChanged,
  selectNoise,
  selectNoiseVolume,
} from '../../store/focus/focusSlice';
import { NOISE_NAMES } from '../../store/focus/playback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IntegerSlider } from './IntegerSlider';

const VOLUME_PERCENT_RANGE = { min: 0, max: 100, step: 5 };

const NOISE_ICONS: Record<Noise, IconSource> = {
  none: VolumeX,
  rain: CloudRain,
  cafe: Coffee,
  forest: Trees,
  waves: Waves,
};

export function NoisePicker(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedNoise = useAppSelector(selectNoise);
  const volume = useAppSelector(selectNoiseVolume);
  const failure = useAppSelector(selectAudioFailure);
  const isPlaying = useAppSelector(selectNoiseStatus) === 'playing' && selectedNoise !== 'none';

  return (
    <Section title="白噪音">
      {failure === 'player' && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title="白噪音没能播放"
          action={{ label: '重试', onPress: () => dispatch(noiseStarted()) }}
        />
      )}
      <View role="radiogroup" aria-label="白噪音" className="flex-row gap-2">
        {zNoise.options.map((noise) => (
          <NoiseOption
            key={noise}
            noise={noise}
            isSelected={noise === selectedNoise}
            onPress={() => dispatch(noiseSelected(noise))}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-3 pt-1">
        <Icon source={Volume2} size={20} color="muted" />
        <View className="flex-1">
          <IntegerSlider
            label="白噪音音量"
            value={Math.round(volume * 100)}
            range={VOLUME_PERCENT_RANGE}
            onChange={(percent) => dispatch(noiseVolumeChanged(percent / 100))}
          />
        </View>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? '暂停白噪音' : '播放白噪音'}
          variant={isPlaying ? 'tinted' : 'filled'}
          isDisabled={selectedNoise === 'none'}
          onPress={() => dispatch(isPlaying ? noiseStopped() : noiseStarted())}
        />
      </View>
    </Section>
  );
}

interface NoiseOptionProps {
  noise: Noise;
  isSelected: boolean;
  onPress: () => void;
}

function NoiseOption({ noise, isSelected, onPress }: NoiseOptionProps): ReactElement {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      fillsContainer
      containerClassName="flex-1"
      className={`min-h-[72px] items-center justify-center gap-1.5 rounded-button border py-2 ${isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
    >
      <Icon source={NOISE_ICONS[noise]} size={24} color={color} />
      <Typography variant="caption" color={color} className="text-center">
        {NOISE_NAMES[noise]}
      </Typography>
    </Touchable>
  );
}
