import type { StaticScreenProps } from '@react-navigation/native';

export function PaperSessionScreen(_props: StaticScreenProps<{ paperId: string }>): null {
  return null;
}
