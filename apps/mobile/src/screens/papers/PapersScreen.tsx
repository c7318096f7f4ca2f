import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { toRequestFailure } from '../../api/errors';
import type { JlptLevel, PaperSummary } from '../../api/generated/types.gen';
import { zJlptLevel } from '../../api/generated/zod.gen';
import { ChipTabs } from '../../components/ChipTabs';
import { ListSkeleton } from '../../components/ListSkeleton';
import type { Option } from '../../components/options';
import { Screen, ScreenBody } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FailureView, StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { VirtualList } from '../../components/VirtualList';
import { usePaperCatalogQuery } from '../../store/papers/usePaperCatalogQuery';
import { useSectionExpiry } from '../common/useSectionExpiry';
import { PaperRow } from './PaperRow';

const LEVEL_OPTIONS: Option<JlptLevel | null>[] = [
  { value: null, label: '全部' },
  ...zJlptLevel.options.map((level) => ({ value: level, label: level })),
];

export function PapersScreen(): ReactElement {
  const navigation = useNavigation();
  const [level, setLevel] = useState<JlptLevel | null>(null);
  useSectionExpiry();
  return (
    <Screen>
      <TopBar title="JLPT 试卷" onBack={navigation.goBack} />
      <ChipTabs options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
      <PaperList level={level} />
    </Screen>
  );
}

function PaperList({ level }: { level: JlptLevel | null }): ReactElement {
  const { data, error, isFetching, refetch } = usePaperCatalogQuery();
  const papers = data?.filter((paper) => level === null || paper.level === level) ?? [];

  if (papers.length > 0) {
    return (
      <VirtualList
        key={level}
        data={papers}
        keyExtractor={(paper) => paper.id}
        renderItem={({ item, index }) => (
          <>
            <GroupHeading paper={item} previousPaper={papers[index - 1]} />
            <PaperRow paper={item} />
          </>
        )}
      />
    );
  }
  return (
    <ScreenBody>
      {isFetching && <ListSkeleton leading="cover" />}
      {!isFetching && error !== null && (
        <FailureView failure={toRequestFailure(error)} title="试卷列表加载失败" onRetry={refetch} />
      )}
      {!isFetching && error === null && (
        <StatusView
          icon={FileText}
          title={level === null ? '还没有试卷' : `还没有 ${level} 试卷`}
          message="新试卷发布后会出现在这里"
          action={{ label: '刷新', onPress: refetch }}
        />
      )}
    </ScreenBody>
  );
}

interface GroupHeadingProps {
  paper: PaperSummary;
  previousPaper: PaperSummary | undefined;
}

/** The server orders the catalog by level and then by year. */
function GroupHeading({ paper, previousPaper }: GroupHeadingProps): ReactElement | null {
  if (paper.level === previousPaper?.level && paper.year === previousPaper.year) {
    return null;
  }
  return (
    <View className="pt-4">
      <Section title={`${paper.level} · ${paper.year} 年`} />
    </View>
  );
}
