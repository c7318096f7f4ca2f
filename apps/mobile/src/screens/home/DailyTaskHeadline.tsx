import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Emphasis, Typography } from '../../components/Typography';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import type { DailyTask } from '../../store/study/dailyTask';
import { selectAnsweredTodayCount } from '../../store/study/studySelectors';

function getHeadlineLines(task: DailyTask, studiedCount: number): [string, ReactNode] {
  const progressLine =
    studiedCount === 0 ? '今天还没开始' : `今天学了 ${formatCount(studiedCount)} 个词`;
  switch (task.status) {
    case 'pending':
      return [
        progressLine,
        <>
          {studiedCount === 0 ? '学 ' : '再学 '}
          <Emphasis>{`${formatCount(task.dueCount + task.newCount)} 个`}</Emphasis>
          就完成了
        </>,
      ];
    case 'noBook':
      return ['欢迎来到言叶', '从一本词书开始吧'];
    case 'bookUnavailable':
      return [progressLine, '词书暂时还不能学'];
    case 'bookFinished':
      return ['这本词书的新词', <Emphasis>都学完了</Emphasis>];
    case 'goalReached':
      return [progressLine, <Emphasis>任务完成了</Emphasis>];
  }
}

export function DailyTaskHeadline({ task }: { task: DailyTask }): ReactElement {
  const studiedCount = useAppSelector(selectAnsweredTodayCount);
  const [firstLine, secondLine] = getHeadlineLines(task, studiedCount);
  return (
    <View accessible>
      <Typography variant="display">{firstLine}</Typography>
      <Typography variant="display">{secondLine}</Typography>
    </View>
  );
}
