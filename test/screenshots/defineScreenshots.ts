import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { en } from '@/core/i18n/en';
import { es } from '@/core/i18n/es';

import { expect, PHONE_VIEWPORT, test } from '../e2e/preview';

const viewports = { tablet: { width: 1194, height: 834 }, phone: PHONE_VIEWPORT };
const locales = { en: 'en-GB', es: 'es-ES' };

const variants = [
  { device: 'tablet', scheme: 'light', language: 'en' },
  { device: 'tablet', scheme: 'dark', language: 'es' },
  { device: 'phone', scheme: 'light', language: 'es' },
  { device: 'phone', scheme: 'dark', language: 'en' },
] as const;

const ACCESSIBILITY_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

export interface ScreenshotContext {
  page: Page;
  isPhone: boolean;
  /** The interface text in this variant's language, for finding controls. */
  text: typeof en;
  /** Saves the current view, of the app unless another `window` is given, and checks its accessibility. */
  capture(screen: string, state: string, window?: Page): Promise<void>;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  // react-native-web drops the role of a modal that is under another one.
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter((node) => id !== 'aria-allowed-attr' || !/^<div [^>]*aria-modal/.test(node.html))
      .map(
        (node) =>
          `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
  );
}

/** Defines one walk through some screens, which runs once per device, scheme and language variant. */
export function defineScreenshots(
  title: string,
  walk: (context: ScreenshotContext) => Promise<void>,
): void {
  for (const { device, scheme, language } of variants) {
    const suffix = `${device}--${scheme}--${language}`;
    test.describe(() => {
      test.use({ viewport: viewports[device], colorScheme: scheme, locale: locales[language] });
      test(`${title} ${suffix}`, async ({ page }) => {
        async function capture(screen: string, state: string, window = page): Promise<void> {
          await page.waitForTimeout(250);
          await window.screenshot({ path: `screenshots/${screen}--${state}--${suffix}.png` });
          expect.soft(await findAccessibilityViolations(window), `${screen}--${state}`).toEqual([]);
        }
        await walk({ page, isPhone: device === 'phone', text: { en, es }[language], capture });
      });
    });
  }
}
