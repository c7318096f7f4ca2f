import { expect } from '@playwright/test';

import { buildErrorResponse, test } from '../support/contractTest';
import { createEmailAddress } from '../support/mail';
import { card } from './records';

function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('requesting a code returns the resend interval', async ({ api }) => {
  const response = await api.post('/auth/code', { email: createEmailAddress() });

  expect(response).toMatchObject({ status: 200, data: { resendAfterSeconds: 60 } });
});

test('requesting a code for a malformed email returns 400', async ({ api }) => {
  const response = await api.post('/auth/code', { email: 'learner' });

  expect(response).toMatchObject(buildErrorResponse(400, 'invalid_request'));
});

test.describe('after a code is sent', () => {
  let email: string;
  let code: string;

  test.beforeEach(async ({ api, server }) => {
    email = createEmailAddress();
    await api.post('/auth/code', { email });
    code = await server.readLoginCode(email);
  });

  test('a second request is throttled', async ({ api }) => {
    expect(await api.post('/auth/code', { email })).toMatchObject({
      status: 429,
      data: { code: 'throttled', retryAfterSeconds: expect.any(Number) },
    });
  });

  test('the case and the surrounding spaces of the email do not matter', async ({ api }) => {
    const response = await api.post('/auth/verify', { email: ` ${email.toUpperCase()} `, code });

    expect(response).toMatchObject({ status: 200, data: { user: { email } } });
  });

  test('a wrong code returns invalid_code', async ({ api }) => {
    const response = await api.post('/auth/verify', { email, code: createWrongCode(code) });

    expect(response).toMatchObject(buildErrorResponse(400, 'invalid_code'));
  });

  test('the code works only once', async ({ api }) => {
    await api.post('/auth/verify', { email, code });

    const response = await api.post('/auth/verify', { email, code });

    expect(response).toMatchObject(buildErrorResponse(400, 'invalid_code'));
  });

  test('the code expires after five wrong attempts', async ({ api }) => {
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await api.post('/auth/verify', { email, code: createWrongCode(code) });
    }

    const response = await api.post('/auth/verify', { email, code });

    expect(response).toMatchObject(buildErrorResponse(400, 'code_expired'));
  });
});

test('a second sign-in returns the same user', async ({ account, signIn }) => {
  expect((await signIn(account.user.email)).user).toEqual(account.user);
});

test('a refresh returns a working access token', async ({ api, account }) => {
  const tokens = (await api.post('/auth/refresh', { refreshToken: account.refreshToken })).data;

  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  expect((await api.get('/entitlement', { headers })).status).toBe(200);
});

test('an access token is rejected as a refresh token', async ({ api, account }) => {
  const response = await api.post('/auth/refresh', { refreshToken: account.accessToken });

  expect(response).toMatchObject(buildErrorResponse(401, 'token_not_valid'));
});

test('DELETE /account without a token returns not_authenticated', async ({ api }) => {
  expect(await api.delete('/account')).toMatchObject(buildErrorResponse(401, 'not_authenticated'));
});

test.describe('after an account is deleted', () => {
  test.beforeEach(async ({ account }) => {
    await account.api.post('/sync/push', { cards: [card] });
    expect((await account.api.delete('/account')).status).toBe(204);
  });

  test('its access token returns user_not_found', async ({ account }) => {
    const response = await account.api.delete('/account');

    expect(response).toMatchObject(buildErrorResponse(401, 'user_not_found'));
  });

  test('its refresh token returns user_not_found', async ({ api, account }) => {
    const response = await api.post('/auth/refresh', { refreshToken: account.refreshToken });

    expect(response).toMatchObject(buildErrorResponse(401, 'user_not_found'));
  });

  test('its email signs in to an empty account', async ({ account, signIn }) => {
    const { api } = await signIn(account.user.email);

    expect((await api.get('/sync/pull')).data.cards).toEqual([]);
  });
});
