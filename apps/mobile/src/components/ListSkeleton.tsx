import type { ReactElement } from 'react';
import { View } from 'react-native';

const LEADING_CLASSES = {
  cover: 'h-[68px] w-[52px] rounded-input',
  tile: 'size-11 rounded-button',
};

interface ListSkeletonProps {
  /** The shape at the start of each row. */
  leading?: keyof typeof LEADING_CLASSES;
  rowCount?: number;
}

export function ListSkeleton({ leading, rowCount = 5 }: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="正在加载">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3.5 py-3">
          {leading !== undefined && <View className={`bg-fill ${LEADING_CLASSES[leading]}`} />}
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-2/5 rounded-full bg-fill" />
            <View className="h-3 w-2/3 rounded-full bg-fill" />
          </View>
        </View>
      ))}
    </View>
  );
}
