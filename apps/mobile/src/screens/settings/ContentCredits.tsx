import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toRequestFailure } from '../../api/errors';
import { ListSkeleton } from '../../components/ListSkeleton';
import { MenuRow, RowGroup } from '../../components/Rows';
import { FailureView } from '../../components/StatusView';
import { Typography } from '../../components/Typography';
import { mergeAttributions } from '../../domain/credits';
import { selectCatalog } from '../../store/content/contentSlice';
import { useCatalogQuery } from '../../store/content/useCatalogQuery';
import { useAppSelector } from '../../store/hooks';

export function ContentCredits(): ReactElement {
  const catalog = useAppSelector(selectCatalog);
  const { error, isFetching, refetch } = useCatalogQuery();

  if (catalog === null) {
    return error === null || isFetching ? (
      <ListSkeleton rowCount={3} />
    ) : (
      <FailureView
        failure={toRequestFailure(error)}
        title="内容来源加载失败"
        offlineTitle="联网后即可查看"
        onRetry={refetch}
      />
    );
  }

  const credits = mergeAttributions(catalog.map((book) => book.attribution));
  return (
    <RowGroup>
      {credits.length === 0 && (
        <MenuRow title="还没有词书" description="词书发布后会在这里注明来源。" />
      )}
      {credits.map(({ subject, sources }) => (
        <View key={subject} className="gap-1.5 border-t border-fill py-3.5">
          <Typography variant="heading">{subject}</Typography>
          {sources.map((source) => (
            <Typography key={source} variant="caption" color="secondary">
              {source}
            </Typography>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
