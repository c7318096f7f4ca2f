import type { StaticScreenProps } from '@react-navigation/native';

import type { PracticeSource } from '../../domain/practicePool';

export function MatchingScreen(_props: StaticScreenProps<{ source: PracticeSource }>): null {
  return null;
}
