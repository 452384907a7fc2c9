/** A state of the fake device, set from the conditions panel or by an end-to-end test. */
export interface Condition {
  name: string;
  label: string;
  /** The choices, default first. Without them the value is a local date and time. */
  values?: readonly string[];
  apply(value: string): void;
}

export interface PreviewControls {
  setCondition(name: string, value: string): void;
  runCommand(name: string, parameter?: unknown): unknown;
}

declare global {
  interface Window {
    pautaPreview: PreviewControls;
  }
}

export const conditions = new Map<string, Condition>();
const commands = new Map<string, (parameter: never) => unknown>();

export function getStoredCondition(name: string): string | null {
  return sessionStorage.getItem(`condition:${name}`);
}

/** Registers a condition, and applies the choice that it had before a reload. */
export function defineCondition(condition: Condition): void {
  conditions.set(condition.name, condition);
  const storedValue = getStoredCondition(condition.name);
  if (condition.values && storedValue) condition.apply(storedValue);
}

/** Registers a function that end-to-end tests call with `runCommand`. */
export function defineCommand(name: string, command: (parameter: never) => unknown): void {
  commands.set(name, command);
}

export const previewControls: PreviewControls = {
  setCondition(name, value) {
    const condition = conditions.get(name);
    if (!condition) throw new Error(`condition ${name} is not defined`);
    sessionStorage.setItem(`condition:${name}`, value);
    condition.apply(value);
  },
  runCommand(name, parameter) {
    const command = commands.get(name);
    if (!command) throw new Error(`command ${name} is not defined`);
    return command(parameter as never);
  },
};
