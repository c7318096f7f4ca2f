import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import type { TextVariant } from '../../theme/tokens';

export function Score({ score, variant }: { score: number; variant: TextVariant }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1">
      <Typography variant={variant} isTabular>
        {score}
      </Typography>
      <Typography variant="caption" color="muted">
        分
      </Typography>
    </View>
  );
}
