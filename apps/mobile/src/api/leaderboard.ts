import type { AxiosInstance } from 'axios';

import type { GetLeaderboardData, Leaderboard } from './generated/types.gen';
import { zLeaderboard } from './generated/zod.gen';

export type LeaderboardPeriod = NonNullable<Required<GetLeaderboardData>['query']['period']>;

export async function fetchLeaderboard(
  api: AxiosInstance,
  period: LeaderboardPeriod,
): Promise<Leaderboard> {
  const response = await api.get('/leaderboard', { params: { period } });
  return zLeaderboard.parse(response.data);
}
