import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFailureMessage, type RequestFailure } from '../api/errors';
import { Button, type ButtonAction } from './Button';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';
import { Typography } from './Typography';

interface StatusViewProps {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

/** An empty, locked or failed state: what happened, and what to do next. */
export function StatusView({ icon, title, message, tone, action }: StatusViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-8">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="max-w-full gap-1">
        <Typography variant="title" className="text-center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography color="secondary" className="text-center">
            {message}
          </Typography>
        )}
      </View>
      {action !== undefined && (
        <Button {...action} variant="tinted" size="compact" className="mt-1 min-w-32" />
      )}
    </View>
  );
}

interface FailureViewProps {
  failure: Pick<RequestFailure, 'code'>;
  title: string;
  offlineTitle?: string;
  onRetry: () => void;
}

export function FailureView({
  failure,
  title,
  offlineTitle = '联网后即可下载',
  onRetry,
}: FailureViewProps): ReactElement {
  const isOffline = failure.code === 'offline';
  return (
    <StatusView
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={isOffline ? offlineTitle : title}
      message={getFailureMessage(failure)}
      action={{ label: '重试', onPress: onRetry }}
    />
  );
}
