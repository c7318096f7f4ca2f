import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { PremiumBadge } from '../../components/Badge';
import { MenuRow, RowGroup } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabTopBar } from '../../components/TopBar';
import { formatCount } from '../../domain/formatting';
import type { PracticeSource } from '../../domain/practicePool';
import { selectAvailableContents } from '../../store/content/contentSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSourceItems } from '../../store/practice/practiceSelectors';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { selectActiveBookId } from '../../store/settings/settingsSlice';
import { ActiveBookPanel } from '../common/ActiveBookPanel';
import { PapersRow, WrongWordsRow } from '../common/ShortcutRows';
import { ModeGrid } from './ModeGrid';
import { PoolNotice } from './PoolNotice';
import { useOpenLeaderboard } from './useOpenLeaderboard';

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const openLeaderboard = useOpenLeaderboard();
  const [source, setSource] = useState<PracticeSource>('learned');
  const learnedCount = useAppSelector((state) => selectSourceItems(state, 'learned').length);
  const dueCount = useAppSelector((state) => selectSourceItems(state, 'due').length);
  const isPremium = useAppSelector(selectIsPremium);
  const bookId = useAppSelector(selectActiveBookId);
  const contents = useAppSelector(selectAvailableContents);
  const isBookUnavailable =
    bookId !== null && !contents.some((content) => content.bookId === bookId);

  return (
    <Screen isTab>
      <TabTopBar title="练习" />
      <ScreenBody>
        <SegmentedControl<PracticeSource>
          options={[
            { value: 'learned', label: `已学单词 ${formatCount(learnedCount)}` },
            { value: 'due', label: `待复习 ${formatCount(dueCount)}` },
          ]}
          value={source}
          onChange={setSource}
        />
        {source === 'learned' && isBookUnavailable ? (
          <ActiveBookPanel bookId={bookId} />
        ) : (
          <PoolNotice source={source} />
        )}
        <ModeGrid source={source} onSelect={(mode) => navigation.navigate(mode, { source })} />
        <RowGroup>
          <WrongWordsRow />
          <PapersRow />
          <MenuRow
            icon={Trophy}
            title="挑战排行榜"
            accessory={!isPremium && <PremiumBadge />}
            onPress={openLeaderboard}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
