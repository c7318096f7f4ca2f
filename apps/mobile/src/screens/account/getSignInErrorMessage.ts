import { getFailureMessage, toRequestFailure } from '../../api/errors';

function formatWaitTime(secondCount: number): string {
  if (secondCount <= 60) {
    return `${secondCount} 秒`;
  }
  const minuteCount = Math.ceil(secondCount / 60);
  return minuteCount <= 60 ? `${minuteCount} 分钟` : `${Math.ceil(minuteCount / 60)} 小时`;
}

export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (error === null) {
    return undefined;
  }
  const failure = toRequestFailure(error);
  return failure.retryAfterSeconds === undefined
    ? getFailureMessage(failure)
    : `操作太频繁，请 ${formatWaitTime(failure.retryAfterSeconds)}后再试`;
}
