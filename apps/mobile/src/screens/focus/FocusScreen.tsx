import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen, ScreenBody } from '../../components/Screen';
import { TabTopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { isCountingDown, isRoundActive } from '../../domain/pomodoro';
import { selectTodayFocusMinutes } from '../../store/focus/focusSelectors';
import { selectTimer } from '../../store/focus/focusSlice';
import { useAppSelector } from '../../store/hooks';
import { useKeepAwake } from '../common/useKeepAwake';
import { NoisePicker } from './NoisePicker';
import { PermissionNotice } from './PermissionNotice';
import { TimerButtons } from './TimerButtons';
import { TimerRing } from './TimerRing';
import { TimerSettingsSheet } from './TimerSettingsSheet';
import { useNotificationPermissions } from './useNotificationPermissions';

export function FocusScreen(): ReactElement {
  const timer = useAppSelector(selectTimer);
  const todayMinutes = useAppSelector(selectTodayFocusMinutes);
  const { permissions, requestPermission } = useNotificationPermissions();
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  useKeepAwake('focus-timer', isCountingDown(timer));

  return (
    <Screen isTab>
      <TabTopBar title="专注">
        <IconButton
          icon={SlidersHorizontal}
          label="计时设置"
          onPress={() => setIsSettingsVisible(true)}
        />
      </TabTopBar>
      <ScreenBody>
        <View className="grow items-center justify-center">
          <TimerRing timer={timer} />
        </View>
        {permissions !== null && isRoundActive(timer) && <PermissionNotice {...permissions} />}
        <TimerButtons timer={timer} onStart={requestPermission} />
        <NoisePicker />
        <Typography variant="caption" color="muted" className="-mt-3 text-center">
          {todayMinutes > 0 ? `今天已专注 ${todayMinutes} 分钟` : '今天还没有专注记录'}
        </Typography>
      </ScreenBody>
      <TimerSettingsSheet
        isVisible={isSettingsVisible}
        onClose={() => setIsSettingsVisible(false)}
      />
    </Screen>
  );
}
