import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { LinearProgress } from './LinearProgress';
import { Typography } from './Typography';

interface TopBarProps {
  title?: string;
  /** Give one of `onBack` and `onClose`; they differ in icon and label. */
  onBack?: () => void;
  onClose?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TopBar({ title, onBack, onClose, children }: TopBarProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      {onBack !== undefined && <IconButton icon={ArrowLeft} label="返回" onPress={onBack} />}
      {onClose !== undefined && <IconButton icon={X} label="关闭" onPress={onClose} />}
      <View className="flex-1 px-1.5">
        {title !== undefined && (
          <Typography role="heading" variant="title" numberOfLines={1}>
            {title}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

interface TabTopBarProps {
  title: string;
  children?: ReactNode;
}

export function TabTopBar({ title, children }: TabTopBarProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
      <Typography role="heading" variant="display" className="flex-1">
        {title}
      </Typography>
      {children}
    </View>
  );
}

interface SessionTopBarProps {
  completedCount: number;
  totalCount: number;
  onClose: () => void;
  children?: ReactNode;
}

export function SessionTopBar({
  completedCount,
  totalCount,
  onClose,
  children,
}: SessionTopBarProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <IconButton icon={X} label="关闭" onPress={onClose} />
      <View className="flex-1 px-1.5">
        <LinearProgress label="本组进度" progress={completedCount / totalCount} />
      </View>
      <Typography variant="caption" color="muted" isTabular className="px-2.5">
        {`${completedCount} / ${totalCount}`}
      </Typography>
      {children}
    </View>
  );
}
