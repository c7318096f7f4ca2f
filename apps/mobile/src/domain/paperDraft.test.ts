import { NOW_MS } from '../../dev/testing/builders';
import { buildDraft, buildPaper } from '../../dev/testing/paperBuilders';
import {
  countUnanswered,
  getDraftPosition,
  getSectionStatus,
  measureDraftProgress,
  moveToNextSection,
  startSectionTimer,
} from './paperDraft';
import { HOUR_MS, MINUTE_MS } from './time';

const paper = buildPaper();
const draft = buildDraft(paper, { answers: { q1: 0 }, questionIndex: 1 });

test.each([
  [299_999, 'running'],
  [300_000, 'expired'],
])('%i ms into a section of 5 minutes, it is %s', (elapsedMs, expected) => {
  expect(getSectionStatus(draft, NOW_MS + elapsedMs)).toBe(expected);
});

test('the pause between sections never expires', () => {
  expect(getSectionStatus(moveToNextSection(draft, NOW_MS), NOW_MS + HOUR_MS)).toBe('notStarted');
});

test('the next section gets its own time from the moment it starts', () => {
  expect(
    startSectionTimer(moveToNextSection(draft, NOW_MS), paper, NOW_MS + HOUR_MS),
  ).toMatchObject({
    sectionStartedAt: '2027-01-08T02:00:00.000Z',
    sectionEndsAt: '2027-01-08T02:10:00.000Z',
  });
});

test('the next section opens on its first question', () => {
  expect(getDraftPosition(moveToNextSection(draft, NOW_MS), paper).question.id).toBe('q3');
});

test.each([
  [4, false],
  [5, true],
])('after %i of 5 minutes, hasPreviousSectionExpired is %s', (elapsedMin, expected) => {
  expect(moveToNextSection(draft, NOW_MS + elapsedMin * MINUTE_MS).hasPreviousSectionExpired).toBe(
    expected,
  );
});

test('indexes past the end of the paper select the start of its last section', () => {
  const position = getDraftPosition({ ...draft, sectionIndex: 5, questionIndex: 9 }, paper);

  expect(position).toMatchObject({ sectionIndex: 1, questionIndex: 0, isLastSection: true });
});

test('the unanswered count covers one section and treats option 0 as an answer', () => {
  expect(countUnanswered(draft, getDraftPosition(draft, paper).section)).toBe(1);
});

test('draft progress covers the whole paper', () => {
  expect(measureDraftProgress(draft)).toEqual({ answeredCount: 1, questionCount: 4 });
});
