import type { Page } from '@playwright/test';

import { en } from '@/core/i18n/en';
import { demoGroupIds } from '@/dev/demo/ids';

import { getButton, pickFiles } from './preview';
import { createFile } from './unitSteps';

export const IMPORT_GRADES_PATH = `/import/spreadsheet?groupId=${demoGroupIds.eso2B}&kind=grades`;

export function chooseFile(page: Page, name: string, bytes: Uint8Array, text = en): Promise<void> {
  const { choose, chooseAnother } = text.spreadsheets.start;
  const button = getButton(page, new RegExp(`^(${choose}|${chooseAnother})$`));
  return pickFiles(page, [createFile(name, bytes)], () => button.click());
}
