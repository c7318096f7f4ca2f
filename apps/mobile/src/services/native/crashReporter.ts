import Bugsnag, { type Event } from '@bugsnag/react-native';

import type { CrashReporter } from '../device';
import { hasBugsnagApiKey } from './config';

const EMAIL_PATTERN = /[\w.%+'-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage
      .replace(JWT_PATTERN, '[token]')
      .replace(EMAIL_PATTERN, '[email]');
  }
}

function startBugsnag(): void {
  try {
    Bugsnag.start({
      onError: redactEvent,
      // Console breadcrumbs copy arbitrary logged values into reports.
      onBreadcrumb: (breadcrumb) => breadcrumb.type !== 'log',
    });
  } catch (error) {
    console.warn('Bugsnag.start failed; crash reporting is disabled', error);
  }
}

/** Also installs Bugsnag's handlers for uncaught errors and unhandled rejections. */
export function createCrashReporter(): CrashReporter {
  // MainApplication and AppDelegate start the native client under the same condition.
  if (hasBugsnagApiKey()) {
    startBugsnag();
  }
  return {
    reportError(error) {
      if (Bugsnag.isStarted()) {
        Bugsnag.notify(error);
      }
    },
    setUserId(userId) {
      if (Bugsnag.isStarted()) {
        Bugsnag.setUser(userId ?? undefined);
      }
    },
  };
}
