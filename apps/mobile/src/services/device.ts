export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
}

export interface Lifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each transition between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  isOnline(): boolean;
  /** Calls `listener` on each change of connectivity. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  /** Keeps the screen on until every activated `tag` is deactivated. Never throws. */
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export interface SplashScreen {
  hide(): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharing {
  /** Opens the system share sheet with `file` encoded as UTF-8. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface CrashReporter {
  reportError(error: Error): void;
  /** Attaches `userId` to later reports; null detaches it. */
  setUserId(userId: string | null): void;
}
