import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import { parseStem } from '../../domain/paperText';
import { PaperText } from './PaperText';

interface QuestionPromptProps {
  stem: string;
  passage: string | null;
  isCompact: boolean;
}

export function QuestionPrompt({ stem, passage, isCompact }: QuestionPromptProps): ReactElement {
  const { instruction, sentence } = parseStem(stem);
  return (
    <View className="gap-3">
      {instruction !== null && (
        <Typography variant="caption" color="muted">
          {instruction}
        </Typography>
      )}
      {passage !== null && (
        <View className="mb-1 rounded-card bg-fill px-4 py-3.5">
          <PaperText text={passage} variant="paragraph" />
        </View>
      )}
      <PaperText text={sentence} variant={isCompact ? 'sentence' : 'large'} weight="regular" />
    </View>
  );
}
