import type { ReactElement } from 'react';

import type { RecordType } from '../../api/generated/types.gen';
import { MenuRow } from '../../components/Rows';
import { formatCount } from '../../domain/formatting';
import { COLLECTION_NAMES } from '../../domain/records';
import type { ChangeSet } from '../../sync/changeSet';

const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  customWords: '我的单词',
  cards: '单词进度',
  studyLogs: '学习记录',
  focusSessions: '专注记录',
  challengeScores: '挑战成绩',
  paperAttempts: '试卷成绩',
  settings: '学习设置',
};

/** One row for each record type in `changes`, with its count. */
export function ChangeCountRows({ changes }: { changes: ChangeSet }): ReactElement {
  const { records, settings } = changes;
  return (
    <>
      {COLLECTION_NAMES.filter((name) => records[name].length > 0).map((name) => (
        <MenuRow
          key={name}
          title={RECORD_TYPE_LABELS[name]}
          value={`${formatCount(records[name].length)} 项`}
        />
      ))}
      {settings !== null && <MenuRow title={RECORD_TYPE_LABELS.settings} value="1 项" />}
    </>
  );
}
