import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useCatalogQuery } from '../../store/content/useCatalogQuery';
import { useAppSelector } from '../../store/hooks';
import { selectActiveBookId } from '../../store/settings/settingsSlice';
import { selectDailyTask } from '../../store/study/dailyTask';
import { selectStreak } from '../../store/study/studySelectors';
import { ActiveBookPanel } from '../common/ActiveBookPanel';
import { SearchButton } from '../common/SearchButton';
import { CustomWordsRow, KanaChartRow, PapersRow, WrongWordsRow } from '../common/ShortcutRows';
import { DailyTaskAction } from './DailyTaskAction';
import { DailyTaskHeadline } from './DailyTaskHeadline';
import { MethodPanel } from './MethodPanel';
import { SessionExpiredNotice } from './SessionExpiredNotice';
import { useDraftResume } from './useDraftResume';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const activeBookId = useAppSelector(selectActiveBookId);
  const task = useAppSelector(selectDailyTask);
  const { currentDayCount } = useAppSelector(selectStreak);
  useCatalogQuery();
  useDraftResume();

  return (
    <Screen isTab>
      <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
        <Typography role="heading" variant="title" className="flex-1">
          言叶
        </Typography>
        {currentDayCount > 0 && (
          <View className="pr-1.5">
            <Badge label={`连续 ${currentDayCount} 天`} tone="warning" icon={Flame} />
          </View>
        )}
        <SearchButton />
        <IconButton icon={Settings} label="设置" onPress={() => navigation.navigate('Settings')} />
      </View>
      <ScreenBody>
        <DailyTaskHeadline task={task} />
        {activeBookId === null ? <MethodPanel /> : <ActiveBookPanel bookId={activeBookId} />}
        <DailyTaskAction task={task} hasActiveBook={activeBookId !== null} />
        <SessionExpiredNotice />
        <RowGroup>
          <WrongWordsRow />
          <PapersRow />
          <CustomWordsRow />
          <KanaChartRow />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
