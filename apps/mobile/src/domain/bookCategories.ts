import type { BookCategory } from '../api/generated/types.gen';

export const BOOK_CATEGORIES: BookCategory[] = [
  'jlpt',
  'textbook',
  'grammar',
  'exam203',
  'jtest',
  'daily',
];

export const CATEGORY_LABELS: Record<BookCategory, string> = {
  jlpt: 'JLPT',
  textbook: '教材',
  grammar: '语法',
  exam203: '考研 203',
  jtest: 'J.TEST',
  daily: '生活',
};
