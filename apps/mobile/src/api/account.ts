import type { AxiosInstance } from 'axios';

import type {
  AuthSession,
  LoginCodeSent,
  LoginCodeVerification,
  TokenPair,
} from './generated/types.gen';
import { zAuthSession, zLoginCodeSent, zTokenPair } from './generated/zod.gen';

export async function requestLoginCode(api: AxiosInstance, email: string): Promise<LoginCodeSent> {
  const response = await api.post('/auth/code', { email });
  return zLoginCodeSent.parse(response.data);
}

export async function verifyLoginCode(
  api: AxiosInstance,
  verification: LoginCodeVerification,
): Promise<AuthSession> {
  const response = await api.post('/auth/verify', verification);
  return zAuthSession.parse(response.data);
}

export async function refreshTokens(api: AxiosInstance, refreshToken: string): Promise<TokenPair> {
  const response = await api.post('/auth/refresh', { refreshToken });
  return zTokenPair.parse(response.data);
}

export async function requestAccountDeletion(api: AxiosInstance): Promise<void> {
  await api.delete('/account');
}
