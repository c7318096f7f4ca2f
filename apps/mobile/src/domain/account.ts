import moment from 'moment';

import { formatDate } from './formatting';
import { countDaysBetween, MINUTE_MS, toLocalDate } from './time';

export const LOGIN_CODE_LENGTH = 6;

/** A Chinese keyboard can produce full-width letters, and 。 for the dot. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
}

function listDigitGroups(text: string): string[] {
  return text.normalize('NFKC').match(/\d+/g) ?? [];
}

/** Returns the digits typed so far. A pasted code, alone or in a message, replaces `previousCode`. */
export function extractLoginCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = listDigitGroups(insertedText).find(
    ({ length }) => length === LOGIN_CODE_LENGTH,
  );
  return pastedCode ?? listDigitGroups(text).join('').slice(0, LOGIN_CODE_LENGTH);
}

/** Counted in code points, as on the server. */
export const MAX_NICKNAME_LENGTH = 20;

/** An empty `nickname` gives the default that the leaderboard shows. */
export function getDisplayName(nickname: string, userId: string): string {
  return nickname || `学员${userId.slice(0, 4).toUpperCase()}`;
}

export function formatSyncTime(syncedAtMs: number, nowMs: number): string {
  if (nowMs - syncedAtMs < MINUTE_MS) {
    return '刚刚';
  }
  const syncDate = toLocalDate(syncedAtMs);
  const today = toLocalDate(nowMs);
  const dayName = ['今天', '昨天'][countDaysBetween(syncDate, today)];
  return dayName === undefined
    ? formatDate(syncDate, today)
    : `${dayName} ${moment(syncedAtMs).format('HH:mm')}`;
}
