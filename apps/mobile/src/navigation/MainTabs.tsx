import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Shapes from 'lucide-react-native/icons/shapes';
import Timer from 'lucide-react-native/icons/timer';

import type { IconSource } from '../components/Icon';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { renderScreenLayout } from './FocusedStoreProvider';
import { TabBar } from './TabBar';

function createTabOptions(title: string, TabIcon: IconSource): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} /> };
}

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, options: createTabOptions('首页', House) },
    Library: { screen: LibraryScreen, options: createTabOptions('词库', LibraryBig) },
    Practice: { screen: PracticeScreen, options: createTabOptions('练习', Shapes) },
    Focus: { screen: FocusScreen, options: createTabOptions('专注', Timer) },
    Stats: { screen: StatsScreen, options: createTabOptions('统计', ChartNoAxesColumn) },
  },
});
