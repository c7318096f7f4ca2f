import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from './Button';
import { Icon, type IconSource } from './Icon';
import { type Tone, TONE_STYLES } from './tones';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

/** A strip inside a screen's content: a result, or a condition with the action that resolves it. */
export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View className={`flex-row items-center gap-3 rounded-card px-4 py-3.5 ${backgroundClass}`}>
      <Icon source={icon} color={color} />
      <View aria-live="polite" className="flex-1 gap-0.5">
        <Typography variant="heading" color={tone === 'neutral' ? 'foreground' : color}>
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="caption" color={color}>
            {message}
          </Typography>
        )}
      </View>
      {action !== undefined && (
        <Touchable
          onPress={() => action.onPress()}
          containerClassName="py-[5px]"
          className="rounded-full bg-page px-3.5 py-2"
        >
          <Typography variant="caption" weight="bold">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}
