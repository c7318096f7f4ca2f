import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { StatusView } from '../../components/StatusView';

/** Replaces premium content. After a purchase, the Paywall returns to the unlocked screen. */
export function LockedView({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusView
      icon={Lock}
      tone="warning"
      title={title}
      message={message}
      action={{ label: '开通会员', onPress: () => navigation.navigate('Paywall', {}) }}
    />
  );
}
