import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAccuracy } from '../domain/formatting';
import { CircularProgress } from './CircularProgress';
import { Typography } from './Typography';

const RING_SIZE = 116;

interface ResultHeaderProps {
  title: string;
  caption: string;
  correctCount: number;
  totalCount: number;
}

/** The top of a result screen: a sentence beside the accuracy ring. */
export function ResultHeader({
  title,
  caption,
  correctCount,
  totalCount,
}: ResultHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1.5">
        <Typography role="heading" variant="display">
          {title}
        </Typography>
        <Typography color="secondary">{caption}</Typography>
      </View>
      <CircularProgress size={RING_SIZE} progress={correctCount / Math.max(1, totalCount)}>
        <View accessible className="items-center">
          <Typography variant="display" isTabular allowFontScaling={false}>
            {formatAccuracy(correctCount, totalCount)}
          </Typography>
          <Typography variant="caption" color="muted" className="-mt-1">
            正确率
          </Typography>
        </View>
      </CircularProgress>
    </View>
  );
}
