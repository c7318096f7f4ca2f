import type {
  Clock,
  CrashReporter,
  FileSharing,
  KeepAwake,
  Lifecycle,
  Network,
  SharedFile,
  SplashScreen,
  Unsubscribe,
} from '../../src/services/device';
import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Makes this clock differ from `Date.now()` by `offsetMs`. */
  setOffsetMs(offsetMs: number): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    setOffsetMs(nextOffsetMs) {
      offsetMs = nextOffsetMs;
    },
  };
}

interface ObservableFlag {
  getValue(): boolean;
  setValue(value: boolean): void;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

function createObservableFlag(initialValue: boolean): ObservableFlag {
  const changes = createEmitter<boolean>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { getValue, setValue, subscribe } = createObservableFlag(true);
  return { isForeground: getValue, setForeground: setValue, subscribe };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { getValue, setValue, subscribe } = createObservableFlag(true);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}

export interface FakeKeepAwake extends KeepAwake {
  activeTags: Set<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate(tag) {
      activeTags.add(tag);
    },
    deactivate(tag) {
      activeTags.delete(tag);
    },
  };
}

export interface FakeSplashScreen extends SplashScreen {
  isVisible: boolean;
}

export function createFakeSplashScreen(): FakeSplashScreen {
  const splashScreen: FakeSplashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

export interface FakeFileSharing extends FileSharing {
  sharedFiles: SharedFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}

export interface FakeCrashReporter extends CrashReporter {
  errors: Error[];
  userId: string | null;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const crashReporter: FakeCrashReporter = {
    errors: [],
    userId: null,
    reportError(error) {
      crashReporter.errors.push(error);
    },
    setUserId(userId) {
      crashReporter.userId = userId;
    },
  };
  return crashReporter;
}
