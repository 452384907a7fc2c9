export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Random {
  createUuid(): string;
  /** A uniformly distributed unsigned 32-bit integer. */
  createUint32(): number;
}

export interface Haptics {
  play(feedback: 'selection' | 'impact' | 'success' | 'warning'): void;
}

/** `inactive` is the iOS state under a system prompt and in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface Device {
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Sets the scheme of the system's own views in this app, such as pickers and the share sheet. */
  setColorScheme(scheme: 'light' | 'dark' | 'auto'): void;
  /** Opens this app's page of the system settings. */
  openSystemSettings(): Promise<void>;
  /** Opens the URL in the default browser. */
  openUrl(url: string): Promise<void>;
}
