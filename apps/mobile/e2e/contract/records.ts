import type {
  Card,
  ChallengeScore,
  CustomWord,
  FocusSession,
  PaperAttempt,
  StudyLog,
  UserSettings,
} from '../../src/api/generated/types.gen';

export const EARLIER_TIMESTAMP = '2025-03-01T07:00:00.000Z';
const TIMESTAMP = '2025-03-01T08:00:00.250Z';
export const LATER_TIMESTAMP = '2025-03-01T09:00:00.000Z';

export const card: Card = {
  wordId: 'jlpt-n5:1',
  bookId: 'jlpt-n5',
  isCustom: false,
  stage: 1,
  dueAt: LATER_TIMESTAMP,
  correctCount: 1,
  wrongCount: 0,
  state: 'learning',
  lastAnsweredAt: TIMESTAMP,
  introducedOn: '2025-03-01',
  inWrongList: false,
  updatedAt: TIMESTAMP,
};

export const customWord: CustomWord = {
  id: '00000000-0000-4000-8000-000000000001',
  userId: null,
  kanji: '桜',
  kana: 'さくら',
  meaningZh: '樱花',
  note: '春天',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  deleted: false,
};

export const studyLog: StudyLog = {
  id: '00000000-0000-4000-8000-000000000002',
  date: '2025-03-01',
  kind: 'study',
  newCount: 3,
  reviewCount: 2,
  correct: 4,
  total: 5,
  minutes: 1,
  durationSeconds: 50,
  updatedAt: TIMESTAMP,
};

export const focusSession: FocusSession = {
  id: '00000000-0000-4000-8000-000000000003',
  startedAt: EARLIER_TIMESTAMP,
  plannedMin: 25,
  actualMin: 25,
  completed: true,
  noise: 'rain',
  updatedAt: TIMESTAMP,
};

export const challengeScore: ChallengeScore = {
  id: '00000000-0000-4000-8000-000000000004',
  score: 12,
  at: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

export const paperAttempt: PaperAttempt = {
  id: '00000000-0000-4000-8000-000000000005',
  paperId: 'n5-practice-1',
  answers: { q1: 2, q2: null },
  sectionScores: { 语法: 1 },
  sectionIndex: 1,
  sectionStartedAt: null,
  startedAt: EARLIER_TIMESTAMP,
  submittedAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

export const settings: UserSettings = {
  activeBookId: 'jlpt-n5',
  dailyNewGoal: 10,
  speechRate: 0.8,
  reminderTime: '20:30',
  pomodoro: { focusMin: 25, shortBreakMin: 5, longBreakMin: 15, roundsToLong: 4 },
  nickname: '小林',
  bookPlans: [
    { bookId: 'jlpt-n5', targetDate: '2025-07-06', startLesson: 2, skipsKnownWords: true },
  ],
  updatedAt: TIMESTAMP,
};
