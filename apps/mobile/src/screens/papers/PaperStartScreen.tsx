import type { StaticScreenProps } from '@react-navigation/native';

export function PaperStartScreen(_props: StaticScreenProps<{ paperId: string }>): null {
  return null;
}
