import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Metric, MetricPanel } from '../../components/Metric';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusView } from '../../components/StatusView';
import { TopBar } from '../../components/TopBar';
import { VirtualList } from '../../components/VirtualList';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import {
  selectCustomWordProgress,
  selectSortedCustomWords,
} from '../../store/words/customWordSelectors';
import { SearchButton } from '../common/SearchButton';
import { useWordExport } from '../common/useWordExport';
import { WordLink } from '../common/WordLink';

export function CustomWordsScreen(): ReactElement {
  const navigation = useNavigation();
  const words = useAppSelector(selectSortedCustomWords);
  const exportWords = useWordExport();

  return (
    <Screen>
      <TopBar title="我的单词" onBack={navigation.goBack}>
        {words.length > 0 && (
          <>
            <SearchButton />
            <IconButton
              icon={Share}
              label="导出"
              onPress={() => exportWords('我的单词.csv', [...words].reverse())}
            />
          </>
        )}
      </TopBar>
      {words.length === 0 ? (
        <ScreenBody>
          <StatusView
            icon={NotebookPen}
            title="还没有自己的单词"
            message={'把课上、剧里遇到的生词记下来，\n它们会和词书一起安排复习'}
          />
        </ScreenBody>
      ) : (
        <VirtualList
          data={words}
          keyExtractor={(word) => word.id}
          renderItem={({ item }) => <WordLink word={item} />}
          ListHeaderComponent={<ProgressHeader wordCount={words.length} />}
        />
      )}
      <ScreenFooter>
        <Button
          label="批量导入"
          variant="secondary"
          onPress={() => navigation.navigate('ImportWords')}
          flex={1}
        />
        <Button
          label="添加单词"
          icon={Plus}
          onPress={() => navigation.navigate('CustomWordForm', {})}
          flex={2}
        />
      </ScreenFooter>
    </Screen>
  );
}

function ProgressHeader({ wordCount }: { wordCount: number }): ReactElement {
  const { newCount, learningCount, masteredCount } = useAppSelector(selectCustomWordProgress);
  return (
    <View className="gap-5 pt-2">
      <MetricPanel>
        <Metric label="未学" value={formatCount(newCount)} />
        <Metric label="学习中" value={formatCount(learningCount)} />
        <Metric label="已掌握" value={formatCount(masteredCount)} />
      </MetricPanel>
      <Section title={`共 ${formatCount(wordCount)} 个词 · 最近添加的在前`} />
    </View>
  );
}
