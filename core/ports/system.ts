/** `passcode` is a screen lock without enrolled biometrics. */
export type SecurityLevel = 'none' | 'passcode' | 'biometric';

/**
 * - `failed`: the prompt ended without a match. Android reports that only as a cancellation.
 * - `passcodeRequired`: a lockout, the user's choice, or biometrics that cannot be used.
 * - `interrupted`: the system closed the prompt.
 */
export type AuthenticationResult = 'success' | 'failed' | 'passcodeRequired' | 'interrupted';

export interface AuthenticationRequest {
  message: string;
  cancelLabel: string;
  allowsPasscode: boolean;
}

export interface Authenticator {
  getSecurityLevel(): Promise<SecurityLevel>;
  /** While the prompt shows, the app is `inactive` (iOS) and may be in the `background` (Android). */
  authenticate(request: AuthenticationRequest): Promise<AuthenticationResult>;
}

export interface SecureStorage {
  /** Synchronous, so that the first frame is already locked. It throws when the keystore fails. */
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
}

export interface WidgetRow {
  title: string;
  /** Empty without a due date. */
  dueLabel: string;
  isOverdue: boolean;
  url: string;
}

/** Translated and ready to draw: the widgets hold no logic and never read the database. */
export interface WidgetContent {
  title: string;
  pendingCount: number;
  rows: WidgetRow[];
  /** Shown in place of `rows` when there are none. */
  message: string;
  listUrl: string;
  addUrl: string;
  addLabel: string;
}

export interface WidgetEntry {
  startMs: number;
  content: WidgetContent;
}

export interface TaskWidget {
  /** `timeline` is in chronological order. Each entry is shown until the next one starts. */
  publish(timeline: WidgetEntry[]): Promise<void>;
}

/** The answer to "What is my current class" from `startMs` until just before `endMs`. */
export interface ClassAnswer {
  startMs: number;
  endMs: number;
  text: string;
}

export interface TaskInvocation {
  id: string;
  /** Not validated. */
  parameters: Record<string, unknown>;
}

/** Siri and Shortcuts. On Android there is never an invocation: assistants open deep links. */
export interface VoiceActions {
  publishClassAnswers(answers: ClassAnswer[]): Promise<void>;
  /** An invocation is listed, also after a restart, until it is removed. */
  listInvocations(): Promise<TaskInvocation[]>;
  removeInvocation(id: string): Promise<void>;
  subscribe(onInvocation: () => void): () => void;
}

export interface Runtime {
  appVersion: string;
  /** Such as `ios 26.1`. */
  systemName: string;
  /** `listener` must finish synchronously: the process may end right after it. */
  subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
}

/** One text file. It is synchronous, because a crash leaves no time to await a write. */
export interface CrashLogFile {
  /** Null when the file is missing. */
  read(): string | null;
  write(text: string): void;
  /** The file may be missing. */
  remove(): void;
}

/** The cookies and site storage that link materials leave in the system's web view. */
export interface WebData {
  clear(): Promise<void>;
}

export interface SystemAdapters {
  authenticator: Authenticator;
  crashLogFile: CrashLogFile;
  runtime: Runtime;
  secureStorage: SecureStorage;
  taskWidget: TaskWidget;
  voiceActions: VoiceActions;
  webData: WebData;
}
