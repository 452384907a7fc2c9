import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '@/core/errorReporting';
import { i18n } from '@/core/i18n';
import type { Clock } from '@/core/ports/clock';
import type { LifecycleState } from '@/core/ports/device';
import type { SecureStorage } from '@/core/ports/system';
import type { Services } from '@/core/services';

const STORAGE_KEY = 'biometricLock';
const LOCK_DELAY_MS = 60_000;
const MAX_FAILED_PROMPT_COUNT = 3;

export type LockServices = Pick<
  Services,
  'authenticator' | 'clock' | 'lifecycle' | 'secureStorage'
>;

export interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** False in the app switcher and in the background. */
  isForeground: boolean;
  /** Set when the device turns out to have no screen lock to authenticate with. */
  lacksScreenLock: boolean;
  failedPromptCount: number;
}

export interface LockController {
  readonly store: StoreApi<LockState>;
  /** Prompts at launch and follows the lifecycle, until the returned function is called. */
  start(): () => void;
  /** Prompts, and unlocks on success. Resolves to whether the teacher authenticated. */
  authenticate(options?: { allowsPasscode: boolean }): Promise<boolean>;
  /** Changes the setting after a successful prompt. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Turns the lock off without a prompt: after an erasure, or when there is no screen lock. */
  reset(): Promise<void>;
}

interface Instant {
  wallMs: number;
  monotonicMs: number;
}

/** The wall clock can be set back, and the monotonic clock can stop during sleep. */
function hasDelayElapsed(start: Instant, clock: Clock): boolean {
  const wallElapsedMs = clock.now() - start.wallMs;
  const monotonicElapsedMs = clock.monotonicNow() - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_DELAY_MS;
}

/** An unreadable setting counts as on. The teacher can still authenticate. */
function readIsEnabled(secureStorage: SecureStorage): boolean {
  try {
    return secureStorage.getItem(STORAGE_KEY) === 'on';
  } catch (error) {
    reportError(error);
    return true;
  }
}

function createLockController({
  authenticator,
  clock,
  lifecycle,
  secureStorage,
}: LockServices): LockController {
  const isEnabledAtLaunch = readIsEnabled(secureStorage);
  const store = createStore<LockState>(() => ({
    isEnabled: isEnabledAtLaunch,
    isLocked: isEnabledAtLaunch,
    isForeground: true,
    lacksScreenLock: false,
    failedPromptCount: 0,
  }));
  let isPrompting = false;
  let isLaunchPromptDue = isEnabledAtLaunch;
  let backgroundStart: Instant | null = null;

  async function showPrompt(prefersPasscode: boolean): Promise<boolean> {
    const securityLevel = await authenticator.getSecurityLevel();
    store.setState({ lacksScreenLock: securityLevel === 'none' });
    if (securityLevel === 'none') return false;
    const { failedPromptCount } = store.getState();
    const allowsPasscode =
      prefersPasscode ||
      securityLevel === 'passcode' ||
      failedPromptCount >= MAX_FAILED_PROMPT_COUNT;
    const result = await authenticator.authenticate({
      message: i18n.t('system:lock.prompt'),
      cancelLabel: i18n.t('action.cancel'),
      allowsPasscode,
    });
    if (result === 'passcodeRequired' && !allowsPasscode) return showPrompt(true);
    if (result === 'failed') store.setState({ failedPromptCount: failedPromptCount + 1 });
    return result === 'success';
  }

  async function authenticate({ allowsPasscode } = { allowsPasscode: false }): Promise<boolean> {
    if (isPrompting) return false;
    isPrompting = true;
    const isAuthenticated = await showPrompt(allowsPasscode).finally(() => (isPrompting = false));
    if (isAuthenticated) {
      backgroundStart = null;
      store.setState({ isLocked: false, failedPromptCount: 0 });
    } else if (lifecycle.getState() === 'active') {
      lockAfterAbsence();
    }
    return isAuthenticated;
  }

  function recordAbsenceStart(): void {
    backgroundStart ??= { wallMs: clock.now(), monotonicMs: clock.monotonicNow() };
  }

  /** Returns whether the absence that just ended was long enough to lock. */
  function lockAfterAbsence(): boolean {
    const isDue =
      store.getState().isEnabled &&
      backgroundStart !== null &&
      hasDelayElapsed(backgroundStart, clock);
    backgroundStart = null;
    if (isDue) store.setState({ isLocked: true });
    return isDue;
  }

  function handleLifecycle(state: LifecycleState): void {
    if (state === 'background') recordAbsenceStart();
    if (state === 'active' && !isPrompting && (lockAfterAbsence() || isLaunchPromptDue)) {
      isLaunchPromptDue = false;
      authenticate().catch(reportError);
    }
    // The lock's own prompt makes the app inactive, which must not cover it.
    if (state !== 'inactive' || !isPrompting) store.setState({ isForeground: state === 'active' });
  }

  async function saveSetting(isEnabled: boolean): Promise<void> {
    await secureStorage.setItem(STORAGE_KEY, isEnabled ? 'on' : 'off');
    store.setState({ isEnabled });
  }

  return {
    store,
    authenticate,
    start() {
      handleLifecycle(lifecycle.getState());
      const unsubscribe = lifecycle.subscribe(handleLifecycle);
      return () => {
        unsubscribe();
        // Time that is not observed, such as on the recovery screen, counts as an absence.
        recordAbsenceStart();
      };
    },
    async setEnabled(isEnabled) {
      if (await authenticate()) await saveSetting(isEnabled);
      else if (!isEnabled && store.getState().lacksScreenLock) await saveSetting(false);
    },
    async reset() {
      store.setState({ isLocked: false, isEnabled: false });
      await saveSetting(false);
    },
  };
}

const controllers = new WeakMap<LockServices, LockController>();

/** Returns the one controller of this run of the app. */
export function getLockController(services: LockServices): LockController {
  const controller = controllers.get(services) ?? createLockController(services);
  controllers.set(services, controller);
  return controller;
}
