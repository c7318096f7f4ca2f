import type { StaticScreenProps } from '@react-navigation/native';

export function CustomWordFormScreen(_props: StaticScreenProps<{ wordId?: string }>): null {
  return null;
}
