import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { WordTitle } from '../../components/WordTitle';
import type { WordContent } from '../../domain/customWord';
import type { PreviewRow } from '../../store/words/importPreview';

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 py-2';

export function ImportRow({ row }: { row: PreviewRow }): ReactElement {
  if (row.status === 'invalid') {
    return (
      <View accessible className={ROW_CLASSES}>
        <Icon source={CircleAlert} size={20} color="danger" />
        <View className="flex-1 gap-0.5">
          <Typography numberOfLines={2}>{row.cells.filter(Boolean).join('\u3000')}</Typography>
          <Typography variant="caption" color="danger">
            {`第 ${row.lineNumber} 行：${row.reason}`}
          </Typography>
        </View>
      </View>
    );
  }
  return (
    <View accessible className={ROW_CLASSES}>
      <Typography variant="caption" color="muted" isTabular className="min-w-5 text-center">
        {row.lineNumber}
      </Typography>
      <ParsedWord word={row.word} isSkipped={row.status === 'duplicate'} />
      {row.status === 'duplicate' && <Badge label={row.reason} />}
    </View>
  );
}

function ParsedWord({ word, isSkipped }: { word: WordContent; isSkipped: boolean }): ReactElement {
  return (
    <View className="flex-1">
      <WordTitle word={word} color={isSkipped ? 'muted' : 'foreground'} />
      <Typography color={isSkipped ? 'muted' : 'secondary'} numberOfLines={2}>
        {word.meaningZh}
      </Typography>
      {word.note !== null && (
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {`笔记：${word.note}`}
        </Typography>
      )}
    </View>
  );
}
