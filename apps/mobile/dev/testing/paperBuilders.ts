import type {
  Paper,
  PaperAttempt,
  PaperQuestion,
  StudyLog,
} from '../../src/api/generated/types.gen';
import { createDraft, type PaperDraft, startSectionTimer } from '../../src/domain/paperDraft';
import { buildSubmission } from '../../src/domain/paperScore';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { createRecordId } from '../../src/store/records/recordThunks';
import { NOW_MS } from './builders';

const ATTEMPT_DURATION_MS = 11 * MINUTE_MS;

/** Question `q<number>`, whose correct option is あ. */
export function buildQuestion(
  number: number,
  overrides: Partial<PaperQuestion> = {},
): PaperQuestion {
  return {
    id: `q${number}`,
    passage: null,
    stem: `选出正确的一项。\n【問題】${number}`,
    options: ['あ', 'い', 'う', 'え'],
    answerIndex: 0,
    explanation: `解析${number}`,
    ...overrides,
  };
}

/** 词汇 has 5 minutes for q1 and q2; 阅读 has 10 minutes for q3 and q4, which share a passage. */
export function buildPaper(overrides: Partial<Paper> = {}): Paper {
  const passage = 'これは本文です。';
  return {
    id: 'test-paper',
    title: '测试卷',
    kind: 'practice',
    level: 'N5',
    year: 2027,
    month: 1,
    premium: true,
    sections: [
      { name: '词汇', timeMin: 5, questions: [buildQuestion(1), buildQuestion(2)] },
      {
        name: '阅读',
        timeMin: 10,
        questions: [buildQuestion(3, { passage }), buildQuestion(4, { passage })],
      },
    ],
    ...overrides,
  };
}

/** A draft whose section started at `startedAtMs`. `overrides.answers` lists the given answers. */
export function buildDraft(
  paper: Paper,
  overrides: Partial<PaperDraft> = {},
  startedAtMs = NOW_MS,
): PaperDraft {
  const draft = createDraft(createRecordId(), paper, startedAtMs);
  const answers = { ...draft.answers, ...overrides.answers };
  return startSectionTimer({ ...draft, ...overrides, answers }, paper, startedAtMs);
}

/** One submission for each set of answers: the first a day before `nowMs`, the next two days. */
export function buildAttemptRecords(
  paper: Paper,
  answerSets: PaperAttempt['answers'][],
  nowMs = NOW_MS,
): { paperAttempts: PaperAttempt[]; studyLogs: StudyLog[] } {
  const submissions = answerSets.map((answers, index) => {
    const submittedAtMs = nowMs - (index + 1) * DAY_MS;
    const draft = buildDraft(
      paper,
      { answers, durationMs: ATTEMPT_DURATION_MS },
      submittedAtMs - ATTEMPT_DURATION_MS,
    );
    return buildSubmission(draft, paper, submittedAtMs);
  });
  return {
    paperAttempts: submissions.map(({ attempt }) => attempt),
    studyLogs: submissions.map(({ log }) => log),
  };
}
