import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileText from 'lucide-react-native/icons/file-text';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { PremiumBadge } from '../../components/Badge';
import { MenuRow } from '../../components/Rows';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { selectCustomWords } from '../../store/records/recordSelectors';
import { selectWrongItems } from '../../store/study/studySelectors';

function formatRowCount(count: number): string | undefined {
  return count === 0 ? undefined : formatCount(count);
}

export function WrongWordsRow(): ReactElement {
  const navigation = useNavigation();
  const value = formatRowCount(useAppSelector(selectWrongItems).length);
  const openList = (): void => navigation.navigate('WrongWords');
  return <MenuRow icon={CircleX} title="错词本" value={value} onPress={openList} />;
}

export function CustomWordsRow(): ReactElement {
  const navigation = useNavigation();
  const value = formatRowCount(useAppSelector(selectCustomWords).length);
  const openList = (): void => navigation.navigate('CustomWords');
  return <MenuRow icon={NotebookPen} title="我的单词" value={value} onPress={openList} />;
}

export function PapersRow(): ReactElement {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <MenuRow
      icon={FileText}
      title="JLPT 试卷"
      accessory={!isPremium && <PremiumBadge />}
      onPress={() => navigation.navigate('Papers')}
    />
  );
}

export function KanaChartRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow icon={Grid3x3} title="五十音图" onPress={() => navigation.navigate('KanaChart')} />
  );
}
