import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useSpeech } from './useSpeech';

interface SpeechButtonProps {
  text: string;
  label?: string;
  variant?: 'tinted' | 'subtle';
}

export function SpeechButton({
  text,
  label = '朗读单词',
  variant = 'tinted',
}: SpeechButtonProps): ReactElement {
  const { speakText } = useSpeech();
  return (
    <IconButton icon={Volume2} label={label} variant={variant} onPress={() => speakText(text)} />
  );
}
