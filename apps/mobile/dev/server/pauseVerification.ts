import axios from 'axios';

import type { Services } from '../../src/services/services';
import { settleResponse } from './http';

/**
 * Simulates a stalled worker: from the next launch on `services`, every receipt stays `pending`.
 * Returns the function that resumes verification.
 */
export function pauseVerification({ server }: Services): () => void {
  const sendRequest = axios.getAdapter(server.httpAdapter);
  let isPaused = true;
  server.httpAdapter = async (config) =>
    isPaused && config.url === '/billing/receipts'
      ? settleResponse(config, { status: 202, body: { status: 'pending' } })
      : sendRequest(config);
  return () => {
    isPaused = false;
  };
}
