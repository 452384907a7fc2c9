import type { Page } from '@playwright/test';

import { expect, PHONE_VIEWPORT, test } from '../preview';
import { defineAssessmentTests } from './assessment';
import { defineJanuaryTest, defineNextYearTest } from './changes';
import { FIRST_DAY } from './data';
import { defineSeptemberTests } from './september';
import { installOnNewDevice } from './steps';

const pageErrors: Error[] = [];
let phone: Page;

// The year of a teacher who has only a phone. It passes from each test to the next.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ browser }) => {
  phone = await installOnNewDevice(browser, PHONE_VIEWPORT, FIRST_DAY, pageErrors);
});

test.afterEach(() => expect(pageErrors).toEqual([]));

test.afterAll(() => phone?.close());

test.describe('on a phone', () => {
  defineSeptemberTests(() => phone);
  defineAssessmentTests(() => phone);
  defineJanuaryTest(() => phone);
  defineNextYearTest(() => phone);
});
