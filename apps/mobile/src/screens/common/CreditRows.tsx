import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/Rows';
import { Typography } from '../../components/Typography';
import { mergeAttributions } from '../../domain/credits';

export function CreditRows({ attributions }: { attributions: string[] }): ReactElement {
  return (
    <RowGroup>
      {mergeAttributions(attributions).map(({ subject, sources }) => (
        <View key={subject} className="flex-row gap-3 border-t border-fill py-3.5">
          <Typography variant="caption" weight="bold" className="w-14">
            {subject}
          </Typography>
          <View className="flex-1 gap-1.5">
            {sources.map((source) => (
              <Typography key={source} variant="caption" color="secondary">
                {source}
              </Typography>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
