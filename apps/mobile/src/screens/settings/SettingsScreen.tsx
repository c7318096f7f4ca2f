import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { MenuRow, RowGroup, SwitchRow } from '../../components/Rows';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, selectPreferences } from '../../store/settings/preferencesSlice';
import { AccountRows } from '../account/AccountRows';
import { ReminderRows } from '../focus/ReminderRows';
import { MembershipRows } from '../paywall/MembershipRows';
import { DailyGoalRow } from './DailyGoalRow';
import { SpeechRateRow } from './SpeechRateRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <Screen>
      <TopBar title="设置" onBack={navigation.goBack} />
      <ScreenBody>
        <RowGroup>
          <AccountRows />
        </RowGroup>
        <Section title="学习">
          <RowGroup>
            <DailyGoalRow />
            <SwitchRow
              icon={EyeOff}
              title="先回想再看答案"
              description="复习时先隐藏读音和释义"
              isOn={preferences.recallsBeforeReveal}
              onChange={(isOn) => dispatch(preferencesChanged({ recallsBeforeReveal: isOn }))}
            />
            <ReminderRows />
          </RowGroup>
        </Section>
        <Section title="发音">
          <RowGroup>
            <SwitchRow
              icon={Volume2}
              title="自动发音"
              description="显示读音时朗读单词"
              isOn={preferences.pronouncesAutomatically}
              onChange={(isOn) => dispatch(preferencesChanged({ pronouncesAutomatically: isOn }))}
            />
            <SpeechRateRow />
          </RowGroup>
        </Section>
        <Section title="会员">
          <RowGroup>
            <MembershipRows />
          </RowGroup>
        </Section>
        <Section title="通用">
          <RowGroup>
            <ThemeRow />
            <MenuRow icon={Info} title="关于言叶" onPress={() => navigation.navigate('About')} />
          </RowGroup>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
