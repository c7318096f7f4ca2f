import { AxiosError, isAxiosError } from 'axios';
import { ZodError } from 'zod';

import type { ApiError } from './generated/types.gen';
import { zApiError } from './generated/zod.gen';

/** Replaces the result of a request whose session ended before the response arrived. */
export class SessionEndedError extends Error {
  constructor() {
    super('The session of the request has ended');
  }
}

/**
 * `code` is the server's, or `offline`, `timeout`, `session_ended`, `invalid_response` or
 * `unexpected`.
 */
export interface RequestFailure extends Omit<ApiError, 'detail'> {
  /** Null when the server sent no error response. */
  status: number | null;
}

export function toRequestFailure(error: unknown): RequestFailure {
  if (error instanceof SessionEndedError) {
    return { status: null, code: 'session_ended' };
  }
  if (!isAxiosError(error)) {
    return { status: null, code: error instanceof ZodError ? 'invalid_response' : 'unexpected' };
  }
  if (error.response === undefined) {
    return { status: null, code: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' };
  }
  // A proxy in front of the server responds without the API's error body.
  const body = zApiError.safeParse(error.response.data).data ?? { code: 'server_error' };
  return { ...body, status: error.response.status };
}

const FAILURE_MESSAGES: Record<string, string> = {
  offline: '连接失败，请检查网络后重试',
  timeout: '连接超时，请稍后重试',
  invalid_response: '收到的数据无法识别，请重试或更新应用',
  invalid_request: '提交的内容有误，请检查后重试',
  invalid_code: '验证码不正确，请重新输入',
  code_expired: '验证码已失效，请重新获取',
  not_authenticated: '请先登录',
  token_not_valid: '登录已过期，请重新登录',
  session_ended: '已退出登录，请重新登录',
  user_not_found: '这个账号已被删除',
  premium_required: '开通会员后才能使用',
  not_found: '内容不存在或已下架',
  receipt_already_claimed: '这笔购买已绑定其他账号',
  throttled: '操作太频繁，请稍后再试',
  server_error: '服务器出了点问题，请稍后重试',
  service_unavailable: '服务暂时不可用，请稍后重试',
  billing_unavailable: '暂时无法验证购买，请稍后重试',
  book_changed: '词书刚刚更新了，请重新下载',
  cache_write_failed: '手机存储空间不足，请清理后重试',
};

export function getFailureMessage({ code }: Pick<RequestFailure, 'code'>): string {
  return FAILURE_MESSAGES[code] ?? '出了点问题，请重试';
}
