import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';

export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon={Search} label="搜索" onPress={() => navigation.navigate('Search')} />;
}
