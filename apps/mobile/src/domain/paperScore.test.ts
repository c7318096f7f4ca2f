import { NOW_MS } from '../../dev/testing/builders';
import {
  buildAttemptRecords,
  buildDraft,
  buildPaper,
  buildQuestion,
} from '../../dev/testing/paperBuilders';
import {
  buildSubmission,
  findBestAttempt,
  getAttemptScore,
  gradeQuestions,
  hasPaperChanged,
  isSubmittedByTimeout,
} from './paperScore';

const paper = buildPaper();
const draft = buildDraft(paper, {
  answers: { q1: 0, q2: 0, q3: 2 },
  sectionIndex: 1,
  durationMs: 150_000,
});
const { attempt, log } = buildSubmission(draft, paper, NOW_MS);

test('wrong and unanswered questions score 0', () => {
  expect(attempt.sectionScores).toEqual({ 词汇: 2, 阅读: 0 });
});

test('the total of an attempt includes its unanswered questions', () => {
  expect(getAttemptScore(attempt)).toEqual({ correctCount: 2, questionCount: 4 });
});

test('the log has the score and the study time, and counts no words', () => {
  expect(log).toMatchObject({
    kind: 'paper',
    date: '2027-01-08',
    correct: 2,
    total: 4,
    newCount: 0,
    reviewCount: 0,
    durationSeconds: 150,
    minutes: 3,
  });
});

test('grading distinguishes wrong from unanswered', () => {
  expect(gradeQuestions(attempt, paper).map(({ outcome }) => outcome)).toEqual([
    'correct',
    'correct',
    'wrong',
    'unanswered',
  ]);
});

test('an answer to a question that the paper lacks is not submitted', () => {
  const submission = buildSubmission({ ...draft, answers: { q1: 0, q9: 1 } }, paper, NOW_MS);

  expect(submission.attempt.answers).toEqual({ q1: 0, q2: null, q3: null, q4: null });
});

test('the best attempt is the one with the highest accuracy', () => {
  const { paperAttempts } = buildAttemptRecords(paper, [{ q1: 0 }, { q1: 0, q3: 0 }, {}]);

  expect(findBestAttempt(paperAttempts)?.sectionScores).toEqual({ 词汇: 1, 阅读: 1 });
});

test('an empty list has no best attempt', () => {
  expect(findBestAttempt([])).toBeUndefined();
});

test.each([
  [599_999, false],
  [600_000, true],
])('isSubmittedByTimeout %i ms into a last section of 10 minutes is %s', (elapsedMs, expected) => {
  const submission = buildSubmission(draft, paper, NOW_MS + elapsedMs);

  expect(isSubmittedByTimeout(submission.attempt, paper)).toBe(expected);
});

test.each([
  [
    'a reworded explanation',
    [buildQuestion(1, { explanation: '新解析' }), buildQuestion(2)],
    false,
  ],
  ['a corrected answer key', [buildQuestion(1, { answerIndex: 3 }), buildQuestion(2)], true],
  ['a replaced question', [buildQuestion(1), buildQuestion(5)], true],
  ['an added question', [buildQuestion(1), buildQuestion(2), buildQuestion(5)], true],
])('hasPaperChanged after %s', (_change, questions, expected) => {
  const sections = [{ name: '词汇', timeMin: 5, questions }, ...paper.sections.slice(1)];

  expect(hasPaperChanged(attempt, buildPaper({ sections }))).toBe(expected);
});
