import type { Paper, PaperAttempt, PaperQuestion, StudyLog } from '../api/generated/types.gen';
import { getChosenIndex, listQuestions, type PaperDraft, sumTimeMin } from './paperDraft';
import { addActivity, createStudyLog, EMPTY_ACTIVITY } from './studyLog';
import { MINUTE_MS, SECOND_MS, toTimestamp } from './time';

export type SubmittedAttempt = PaperAttempt & { submittedAt: string };

export interface PaperScore {
  correctCount: number;
  questionCount: number;
}

export type QuestionOutcome = 'correct' | 'wrong' | 'unanswered';

export interface GradedQuestion {
  question: PaperQuestion;
  sectionName: string;
  /** Counted from 1 within the section. */
  questionNumber: number;
  chosenIndex: number | null;
  outcome: QuestionOutcome;
}

type Answers = Pick<PaperAttempt, 'answers'>;

function getOutcome(attempt: Answers, question: PaperQuestion): QuestionOutcome {
  const chosenIndex = getChosenIndex(attempt, question);
  if (chosenIndex === null) {
    return 'unanswered';
  }
  return chosenIndex === question.answerIndex ? 'correct' : 'wrong';
}

export function gradeQuestions(attempt: Answers, paper: Paper): GradedQuestion[] {
  return paper.sections.flatMap(({ name, questions }) =>
    questions.map((question, questionIndex) => ({
      question,
      sectionName: name,
      questionNumber: questionIndex + 1,
      chosenIndex: getChosenIndex(attempt, question),
      outcome: getOutcome(attempt, question),
    })),
  );
}

export function scoreSections(attempt: Answers, paper: Paper): (PaperScore & { name: string })[] {
  return paper.sections.map(({ name, questions }) => ({
    name,
    correctCount: questions.filter((question) => getOutcome(attempt, question) === 'correct')
      .length,
    questionCount: questions.length,
  }));
}

/** The score at submission. It needs no paper, and a later edit of the paper does not change it. */
export function getAttemptScore({ answers, sectionScores }: PaperAttempt): PaperScore {
  return {
    correctCount: Object.values(sectionScores).reduce((sum, score) => sum + score, 0),
    questionCount: Object.keys(answers).length,
  };
}

export function calculateAccuracy({ correctCount, questionCount }: PaperScore): number {
  return correctCount / Math.max(1, questionCount);
}

export function formatScore({ correctCount, questionCount }: PaperScore): string {
  return `${correctCount} / ${questionCount}`;
}

/** The first of the attempts with the highest accuracy. */
export function findBestAttempt(attempts: PaperAttempt[]): PaperAttempt | undefined {
  const accuracies = attempts.map((attempt) => calculateAccuracy(getAttemptScore(attempt)));
  return attempts[accuracies.indexOf(Math.max(...accuracies))];
}

/** Both records take the draft's id, so a repeated submission replaces them and adds nothing. */
export function buildSubmission(
  draft: PaperDraft,
  paper: Paper,
  submittedAtMs: number,
): { attempt: SubmittedAttempt; log: StudyLog } {
  const attempt: SubmittedAttempt = {
    id: draft.id,
    paperId: draft.paperId,
    answers: Object.fromEntries(
      listQuestions(paper).map((question) => [question.id, getChosenIndex(draft, question)]),
    ),
    sectionScores: Object.fromEntries(
      scoreSections(draft, paper).map(({ name, correctCount }) => [name, correctCount]),
    ),
    sectionIndex: paper.sections.length - 1,
    sectionStartedAt: draft.sectionStartedAt,
    startedAt: draft.startedAt,
    submittedAt: toTimestamp(submittedAtMs),
    updatedAt: toTimestamp(submittedAtMs),
  };
  const { correctCount, questionCount } = getAttemptScore(attempt);
  // A change of the device's clock can inflate `draft.durationMs`.
  const durationMs = Math.min(draft.durationMs, sumTimeMin(paper) * MINUTE_MS);
  const log = addActivity(createStudyLog(draft.id, 'paper', submittedAtMs), {
    ...EMPTY_ACTIVITY,
    correct: correctCount,
    total: questionCount,
    durationSeconds: Math.round(durationMs / SECOND_MS),
  });
  return { attempt, log };
}

export function isSubmittedByTimeout(attempt: SubmittedAttempt, paper: Paper): boolean {
  const section = paper.sections[attempt.sectionIndex];
  if (section === undefined || attempt.sectionStartedAt === null) {
    return false;
  }
  const elapsedMs = Date.parse(attempt.submittedAt) - Date.parse(attempt.sectionStartedAt);
  return elapsedMs === section.timeMin * MINUTE_MS;
}

/** Whether `paper` has other questions, or gives other section scores, than at submission. */
export function hasPaperChanged(attempt: PaperAttempt, paper: Paper): boolean {
  const questions = listQuestions(paper);
  return (
    questions.length !== getAttemptScore(attempt).questionCount ||
    questions.some((question) => !(question.id in attempt.answers)) ||
    scoreSections(attempt, paper).some(
      ({ name, correctCount }) => attempt.sectionScores[name] !== correctCount,
    )
  );
}
