import type { Paper, PaperAttempt, PaperQuestion, PaperSection } from '../api/generated/types.gen';
import { MINUTE_MS, toTimestamp } from './time';

/** An attempt before its submission. `answers` has a key for every question of the paper. */
export interface PaperDraft extends Omit<PaperAttempt, 'sectionScores' | 'submittedAt'> {
  /** Null, like `sectionStartedAt`, during the pause before section `sectionIndex`. */
  sectionEndsAt: string | null;
  hasPreviousSectionExpired: boolean;
  /** The open question, counted within its section. */
  questionIndex: number;
  flaggedQuestionIds: string[];
  /** The foreground time spent on the questions. */
  durationMs: number;
}

export interface DraftPosition {
  section: PaperSection;
  sectionIndex: number;
  isLastSection: boolean;
  question: PaperQuestion;
  questionIndex: number;
}

export function listQuestions(paper: Paper): PaperQuestion[] {
  return paper.sections.flatMap((section) => section.questions);
}

export function sumTimeMin(paper: Paper): number {
  return paper.sections.reduce((sum, section) => sum + section.timeMin, 0);
}

/** A draft in the pause before its first section. */
export function createDraft(id: string, paper: Paper, nowMs: number): PaperDraft {
  return {
    id,
    paperId: paper.id,
    answers: Object.fromEntries(listQuestions(paper).map((question) => [question.id, null])),
    sectionIndex: 0,
    sectionStartedAt: null,
    sectionEndsAt: null,
    hasPreviousSectionExpired: false,
    questionIndex: 0,
    flaggedQuestionIds: [],
    durationMs: 0,
    startedAt: toTimestamp(nowMs),
    updatedAt: toTimestamp(nowMs),
  };
}

/** Clamps the draft's indexes, because a paper that was downloaded again may be shorter. */
export function getDraftPosition(draft: PaperDraft, paper: Paper): DraftPosition {
  const lastSectionIndex = paper.sections.length - 1;
  const sectionIndex = Math.min(draft.sectionIndex, lastSectionIndex);
  const section = paper.sections[sectionIndex];
  const question = section?.questions[draft.questionIndex] ?? section?.questions[0];
  if (section === undefined || question === undefined) {
    throw new Error(`paper ${paper.id} has no question at sectionIndex ${sectionIndex}`);
  }
  return {
    section,
    sectionIndex,
    isLastSection: sectionIndex === lastSectionIndex,
    question,
    questionIndex: section.questions.indexOf(question),
  };
}

export function startSectionTimer(draft: PaperDraft, paper: Paper, nowMs: number): PaperDraft {
  const { timeMin } = getDraftPosition(draft, paper).section;
  return {
    ...draft,
    sectionStartedAt: toTimestamp(nowMs),
    sectionEndsAt: toTimestamp(nowMs + timeMin * MINUTE_MS),
    updatedAt: toTimestamp(nowMs),
  };
}

export function moveToNextSection(draft: PaperDraft, nowMs: number): PaperDraft {
  return {
    ...draft,
    sectionIndex: draft.sectionIndex + 1,
    sectionStartedAt: null,
    sectionEndsAt: null,
    hasPreviousSectionExpired: getSectionStatus(draft, nowMs) === 'expired',
    questionIndex: 0,
  };
}

export function getSectionStatus(
  { sectionEndsAt }: PaperDraft,
  nowMs: number,
): 'notStarted' | 'running' | 'expired' {
  if (sectionEndsAt === null) {
    return 'notStarted';
  }
  return nowMs < Date.parse(sectionEndsAt) ? 'running' : 'expired';
}

export function getChosenIndex(
  { answers }: Pick<PaperAttempt, 'answers'>,
  question: PaperQuestion,
): number | null {
  return answers[question.id] ?? null;
}

export function countUnanswered(draft: PaperDraft, section: PaperSection): number {
  return section.questions.filter((question) => getChosenIndex(draft, question) === null).length;
}

export function measureDraftProgress(draft: PaperDraft): {
  answeredCount: number;
  questionCount: number;
} {
  const answers = Object.values(draft.answers);
  return {
    answeredCount: answers.filter((answer) => answer !== null).length,
    questionCount: answers.length,
  };
}
