import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { VirtualList } from '../../components/VirtualList';
import { formatCount } from '../../domain/formatting';
import type { PracticeMode } from '../../domain/practicePool';
import { useAppSelector } from '../../store/hooks';
import { selectWrongItems } from '../../store/study/studySelectors';
import { useWordExport } from '../common/useWordExport';
import { ModeGrid } from './ModeGrid';
import { PoolNotice } from './PoolNotice';
import { WrongWordRow } from './WrongWordRow';

export function WrongWordsScreen(): ReactElement {
  const navigation = useNavigation();
  const exportWords = useWordExport();
  const items = useAppSelector(selectWrongItems);

  function exportList(): void {
    exportWords(
      '错词本.csv',
      items.map(({ word, card }) => ({ ...word, wrongCount: card.wrongCount })),
    );
  }

  if (items.length === 0) {
    return (
      <Screen>
        <TopBar title="错词本" onBack={navigation.goBack} />
        <StatusView
          icon={CircleCheck}
          tone="primary"
          title="错词本是空的"
          message="学习和练习中答错的词会收在这里"
          action={{
            label: '去练习',
            onPress: () => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar title="错词本" onBack={navigation.goBack}>
        <IconButton icon={Share} label="导出错词" onPress={exportList} />
      </TopBar>
      <VirtualList
        data={items}
        keyExtractor={({ word }) => word.id}
        renderItem={({ item }) => <WrongWordRow {...item} />}
        ListHeaderComponent={
          <Section title={`共 ${formatCount(items.length)} 个词 · 向左滑动可以移除`} />
        }
      />
      <PracticeFooter />
    </Screen>
  );
}

function PracticeFooter(): ReactElement {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function openMode(mode: PracticeMode): void {
    closeSheet();
    navigation.navigate(mode, { source: 'wrong' });
  }

  return (
    <>
      <ScreenFooter>
        <Button label="练习这些词" onPress={() => setIsSheetVisible(true)} flex={1} />
      </ScreenFooter>
      <Sheet title="选择练习方式" isVisible={isSheetVisible} onClose={closeSheet}>
        <PoolNotice source="wrong" onNavigate={closeSheet} />
        <ModeGrid source="wrong" onSelect={openMode} />
        <Typography variant="caption" color="muted" className="text-center">
          错词不够时，配对和挑战会用已学单词补足
        </Typography>
      </Sheet>
    </>
  );
}
