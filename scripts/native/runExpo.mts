import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, and returns what it printed. */
export function runExpo(cliArguments: string[], cwd = '.'): string {
  return execFileSync('npx', cliArguments, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
