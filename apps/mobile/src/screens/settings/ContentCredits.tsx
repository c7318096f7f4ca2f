import type { ReactElement } from 'react';

import { toRequestFailure } from '../../api/errors';
import { ListSkeleton } from '../../components/ListSkeleton';
import { MenuRow, RowGroup } from '../../components/Rows';
import { FailureView } from '../../components/StatusView';
import { selectCatalog } from '../../store/content/contentSlice';
import { useCatalogQuery } from '../../store/content/useCatalogQuery';
import { useAppSelector } from '../../store/hooks';
import { CreditRows } from '../common/CreditRows';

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

  if (catalog.length === 0) {
    return (
      <RowGroup>
        <MenuRow title="还没有词书" description="词书发布后会在这里注明来源" />
      </RowGroup>
    );
  }
  return <CreditRows attributions={catalog.map((book) => book.attribution)} />;
}
