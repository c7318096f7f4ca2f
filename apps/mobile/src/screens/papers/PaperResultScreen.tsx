import type { StaticScreenProps } from '@react-navigation/native';

export function PaperResultScreen(_props: StaticScreenProps<{ attemptId: string }>): null {
  return null;
}
