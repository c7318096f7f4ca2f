import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TONE_STYLES } from '../../components/tones';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCountdown } from '../../domain/formatting';
import { MINUTE_MS } from '../../domain/time';
import { useTickingNow } from '../common/useTickingNow';

/** Ticks by itself, so that the question around it does not render again. */
export function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const remainingMs = Date.parse(endsAt) - useTickingNow();
  const isLastMinute = remainingMs <= MINUTE_MS;
  const { backgroundClass, color } = TONE_STYLES[isLastMinute ? 'danger' : 'neutral'];
  const remainingTime = formatCountdown(remainingMs);

  useAnnouncement(isLastMinute ? '本科目剩余时间不到 1 分钟' : undefined);

  return (
    <View
      accessible
      role="timer"
      aria-label={`剩余时间 ${remainingTime}`}
      className={`flex-row items-center gap-1 rounded-full px-3 py-1.5 ${backgroundClass}`}
    >
      <Icon source={isLastMinute ? AlarmClock : Timer} size={16} color={color} />
      <Typography weight="bold" color={color} isTabular>
        {remainingTime}
      </Typography>
    </View>
  );
}
