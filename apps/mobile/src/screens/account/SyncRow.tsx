import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { MenuRow } from '../../components/Rows';
import { useAppSelector } from '../../store/hooks';
import { selectSyncSummary } from './selectSyncSummary';

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const { icon, title, tone } = useAppSelector(selectSyncSummary);
  const hasProblem = tone === 'warning' || tone === 'danger';
  return (
    <MenuRow
      icon={icon}
      title="同步"
      value={hasProblem ? undefined : title}
      accessory={hasProblem && <Badge label={title} tone={tone} />}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
