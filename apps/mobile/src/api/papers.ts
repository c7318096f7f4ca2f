import type { AxiosInstance } from 'axios';

import type { Paper, PaperSummary } from './generated/types.gen';
import { zPaper, zPaperSummary } from './generated/zod.gen';

export async function fetchPaperCatalog(api: AxiosInstance): Promise<PaperSummary[]> {
  const response = await api.get('/paper-catalog');
  return zPaperSummary.array().parse(response.data);
}

export async function fetchPaper(api: AxiosInstance, paperId: string): Promise<Paper> {
  const response = await api.get(`/papers/${encodeURIComponent(paperId)}`);
  return zPaper.parse(response.data);
}
