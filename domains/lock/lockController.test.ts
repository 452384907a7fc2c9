import { yieldToEventLoop } from '@/core/async';
import { createFakeClock, createFakeLifecycle } from '@/test/fakes/device';
import { createFakeSystemAdapters } from '@/test/fakes/system';

import { getLockController } from './lockController';

let services, controller;
const isLocked = () => controller.store.getState().isLocked;
const listPasscodeFlags = () =>
  services.authenticator.requests.map(({ allowsPasscode }) => allowsPasscode);

/** A new services object is a new run of the app, with the same storage. */
async function launchApp(): Promise<void> {
  services = { ...services, lifecycle: createFakeLifecycle() };
  controller = getLockController(services);
  controller.start();
  await yieldToEventLoop();
}

async function returnAfter(absence: () => void): Promise<void> {
  services.lifecycle.setState('background');
  absence();
  services.lifecycle.setState('active');
  await yieldToEventLoop();
}

beforeEach(async () => {
  services = { ...createFakeSystemAdapters(), clock: createFakeClock() };
  await launchApp();
  await controller.setEnabled(true);
  services.authenticator.requests = [];
  services.authenticator.respond = async () => 'failed';
});

it('is locked and prompts at launch', async () => {
  await launchApp();
  expect(isLocked()).toBe(true);
  expect(services.authenticator.requests).toHaveLength(1);
});

it('does not prompt after 59 seconds in the background', async () => {
  await returnAfter(() => services.clock.advance(59_000));
  expect(isLocked()).toBe(false);
  expect(services.authenticator.requests).toEqual([]);
});

it('prompts after 60 seconds in the background', async () => {
  await returnAfter(() => services.clock.advance(60_000));
  expect(isLocked()).toBe(true);
  expect(services.authenticator.requests).toHaveLength(1);
});

it('locks when the monotonic clock stopped during sleep', async () => {
  await returnAfter(() => services.clock.setTime('2027-01-19T10:25'));
  expect(isLocked()).toBe(true);
});

it('locks when the wall clock was set back to hide the absence', async () => {
  await returnAfter(() => {
    services.clock.advance(120_000);
    services.clock.setTime('2027-01-19T10:23:05');
  });
  expect(isLocked()).toBe(true);
});

it('locks when the wall clock ran backwards', async () => {
  await returnAfter(() => services.clock.setTime('2027-01-19T10:22'));
  expect(isLocked()).toBe(true);
});

it('does not lock after a long system prompt that only made the app inactive', () => {
  services.lifecycle.setState('inactive');
  services.clock.advance(120_000);
  services.lifecycle.setState('active');
  expect(isLocked()).toBe(false);
});

it('is not retriggered by its own prompt', async () => {
  services.authenticator.respond = async () => {
    services.lifecycle.setState('background');
    services.clock.advance(90_000);
    return 'success';
  };
  await launchApp();
  services.lifecycle.setState('active');
  await yieldToEventLoop();

  expect(isLocked()).toBe(false);
  expect(services.authenticator.requests).toHaveLength(1);
});

it('locks after a long absence that began during a prompt', async () => {
  services.authenticator.respond = async () => {
    await returnAfter(() => services.clock.advance(120_000));
    return 'interrupted';
  };
  await controller.setEnabled(false);
  expect(isLocked()).toBe(true);
});

it('accepts the passcode after three failed prompts', async () => {
  await launchApp();
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) await controller.authenticate();
  expect(listPasscodeFlags()).toEqual([false, false, false, true]);
});

it('offers the passcode at once after a lockout', async () => {
  services.authenticator.respond = async ({ allowsPasscode }) =>
    allowsPasscode ? 'success' : 'passcodeRequired';
  await launchApp();
  expect(isLocked()).toBe(false);
});

it('asks for the passcode on a device without biometrics', async () => {
  services.authenticator.securityLevel = 'passcode';
  await launchApp();
  expect(listPasscodeFlags()).toEqual([true]);
});

it('stays on when the prompt to turn it off fails', async () => {
  await controller.setEnabled(false);
  expect(controller.store.getState().isEnabled).toBe(true);
});

it('cannot be turned on without a screen lock', async () => {
  await controller.reset();
  services.authenticator.securityLevel = 'none';
  await controller.setEnabled(true);
  expect(controller.store.getState()).toMatchObject({ isEnabled: false, lacksScreenLock: true });
});
