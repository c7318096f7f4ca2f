import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountScreen } from '../screens/account/AccountScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SyncStatusScreen } from '../screens/account/SyncStatusScreen';
import { KanaChartScreen } from '../screens/kana/KanaChartScreen';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen';
import { BookDetailScreen } from '../screens/library/BookDetailScreen';
import { ListeningScreen } from '../screens/listening/ListeningScreen';
import { PaperResultScreen } from '../screens/papers/PaperResultScreen';
import { PaperSessionScreen } from '../screens/papers/PaperSessionScreen';
import { PapersScreen } from '../screens/papers/PapersScreen';
import { PaperStartScreen } from '../screens/papers/PaperStartScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ChallengeScreen } from '../screens/practice/ChallengeScreen';
import { MatchingScreen } from '../screens/practice/MatchingScreen';
import { SpellingScreen } from '../screens/practice/SpellingScreen';
import { WrongWordsScreen } from '../screens/practice/WrongWordsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudyScreen } from '../screens/study/StudyScreen';
import { CustomWordFormScreen } from '../screens/words/CustomWordFormScreen';
import { CustomWordsScreen } from '../screens/words/CustomWordsScreen';
import { ImportWordsScreen } from '../screens/words/ImportWordsScreen';
import { WordDetailScreen } from '../screens/words/WordDetailScreen';
import { renderScreenLayout } from './FocusedStoreProvider';
import { MainTabs } from './MainTabs';

/** Each screen declares its own parameters with `StaticScreenProps`. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
  screens: {
    Tabs: MainTabs,
    BookDetail: BookDetailScreen,
    Search: SearchScreen,
    WordDetail: WordDetailScreen,
    CustomWords: CustomWordsScreen,
    CustomWordForm: CustomWordFormScreen,
    ImportWords: ImportWordsScreen,
    KanaChart: KanaChartScreen,
    WrongWords: WrongWordsScreen,
    Listening: ListeningScreen,
    Leaderboard: LeaderboardScreen,
    Papers: PapersScreen,
    PaperStart: PaperStartScreen,
    PaperResult: PaperResultScreen,
    Paywall: PaywallScreen,
    Settings: SettingsScreen,
    About: AboutScreen,
    SignIn: SignInScreen,
    Account: AccountScreen,
    SyncStatus: SyncStatusScreen,
  },
  groups: {
    Sessions: {
      // An accidental edge swipe must not end a session.
      screenOptions: { gestureEnabled: false, animation: 'slide_from_bottom' },
      screens: {
        Study: StudyScreen,
        Matching: MatchingScreen,
        Spelling: SpellingScreen,
        Challenge: ChallengeScreen,
        PaperSession: PaperSessionScreen,
      },
    },
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
