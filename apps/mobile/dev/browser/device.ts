import type {
  CrashReporter,
  FileSharing,
  Lifecycle,
  Network,
  Unsubscribe,
} from '../../src/services/device';

function subscribeToEvents(
  target: EventTarget,
  types: string[],
  listener: () => void,
): Unsubscribe {
  types.forEach((type) => target.addEventListener(type, listener));
  return () => types.forEach((type) => target.removeEventListener(type, listener));
}

export const browserLifecycle: Lifecycle = {
  isForeground: () => !document.hidden,
  subscribe: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};

export const browserNetwork: Network = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) =>
    subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error(error),
  setUserId() {},
};
