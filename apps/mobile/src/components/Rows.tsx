import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Each row draws the divider above itself; `RowGroup` clips the first one. */
const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2.5';
const ROW_DIVIDER_CLASSES = 'border-t border-fill';

/** An inset list of rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-card border border-border bg-surface px-4">
      <View className="overflow-hidden">
        <View className="-mt-px">{children}</View>
      </View>
    </View>
  );
}

interface RowLabelProps {
  title: string;
  description?: string;
  icon?: IconSource;
  isDestructive?: boolean;
}

function RowLabel({ title, description, icon, isDestructive }: RowLabelProps): ReactElement {
  return (
    <>
      {icon !== undefined && <Icon source={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <View className="flex-1 gap-0.5">
        <Typography variant="heading" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Typography>
        {description !== undefined && (
          <Typography variant="caption" color="muted">
            {description}
          </Typography>
        )}
      </View>
    </>
  );
}

interface MenuRowProps extends RowLabelProps {
  value?: string;
  /** A badge or a control after the value. */
  accessory?: ReactNode;
  /** Without it the row is static and has no chevron. */
  onPress?: () => void;
}

export function MenuRow({ value, accessory, onPress, ...labelProps }: MenuRowProps): ReactElement {
  const content = (
    <>
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <Typography color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Typography>
      )}
      {accessory}
    </>
  );
  if (onPress === undefined) {
    return <View className={`${ROW_CLASSES} ${ROW_DIVIDER_CLASSES}`}>{content}</View>;
  }
  return (
    <Touchable
      onPress={() => onPress()}
      containerClassName={ROW_DIVIDER_CLASSES}
      className={ROW_CLASSES}
    >
      {content}
      <Icon source={ChevronRight} size={20} color="muted" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      containerClassName={ROW_DIVIDER_CLASSES}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}
