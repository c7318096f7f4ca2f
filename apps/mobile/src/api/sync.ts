import type { AxiosInstance } from 'axios';

import type { SyncPull, SyncPush, SyncPushResult } from './generated/types.gen';
import { zSyncPull, zSyncPushResult } from './generated/zod.gen';

/** A full page has several megabytes, which a slow connection never loads in the default 10 s. */
const SYNC_TIMEOUT_MS = 60_000;

export async function sendPush(
  api: AxiosInstance,
  sessionId: string,
  records: SyncPush,
): Promise<SyncPushResult> {
  const body: SyncPush = { ...records, clientId: sessionId };
  const response = await api.post('/sync/push', body, { sessionId, timeout: SYNC_TIMEOUT_MS });
  return zSyncPushResult.parse(response.data);
}

export async function fetchPullPage(
  api: AxiosInstance,
  sessionId: string,
  cursor: number | null,
): Promise<SyncPull> {
  const params = { since: cursor };
  const response = await api.get('/sync/pull', { params, sessionId, timeout: SYNC_TIMEOUT_MS });
  return zSyncPull.parse(response.data);
}
