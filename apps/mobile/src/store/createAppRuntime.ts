import { authenticateRequests } from '../api/authentication';
import { createApiClient } from '../api/client';
import type { Services } from '../services/services';
import { selectSessionId } from './account/accountSlice';
import { endRejectedSession } from './account/accountThunks';
import { clockTicked } from './clock/clockSlice';
import { loadCachedContent } from './content/contentThunks';
import { createPersistedStore } from './persistence/createPersistedStore';
import type { AppRuntime } from './types';

/** Rejects when the learner's stored state cannot be read. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const api = createApiClient(services.server);
  const store = await createPersistedStore({ api, services });
  authenticateRequests(api, {
    tokenStorage: services.tokenStorage,
    getSessionId: () => selectSessionId(store.getState()),
    onSessionRejected: (code) => store.dispatch(endRejectedSession(code)),
  });
  store.dispatch(clockTicked(services.clock.getNowMs()));
  store.dispatch(loadCachedContent());
  return { api, services, store };
}
