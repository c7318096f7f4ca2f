import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

export const MAIL_DIRECTORY = path.join(__dirname, '../../../server/var/e2e-mail');

/** A new address has no account and has not used its per-email rate limits. */
export function createEmailAddress(): string {
  return `learner-${randomUUID().slice(0, 8)}@kotoha.test`;
}

function findMessagePaths(email: string): string[] {
  const inboxDirectory = path.join(MAIL_DIRECTORY, 'new');
  return readdirSync(inboxDirectory)
    .map((fileName) => path.join(inboxDirectory, fileName))
    .filter((messagePath) => readFileSync(messagePath, 'utf8').includes(`To: ${email}`));
}

/** Waits for the message to `email` and deletes it, so that the next call reads the next code. */
export async function readLoginCode(email: string): Promise<string> {
  await expect.poll(() => findMessagePaths(email), `messages to ${email}`).toHaveLength(1);
  const [messagePath = ''] = findMessagePaths(email);
  const code = /^\d{6}$/m.exec(readFileSync(messagePath, 'utf8'))?.[0];
  if (code === undefined) {
    throw new Error(`${messagePath} has no line of six digits`);
  }
  rmSync(messagePath);
  return code;
}
