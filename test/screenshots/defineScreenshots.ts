import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { en } from '@/core/i18n/en';
import { es } from '@/core/i18n/es';
import { TABLET_MIN_WIDTH } from '@/tokens';

import { expect, PHONE_VIEWPORT, test } from '../e2e/preview';

const locales = { en: 'en-GB', es: 'es-ES' };

const tablet = { device: 'tablet', viewport: { width: 1194, height: 834 }, fontScale: 1 };
const phone = { device: 'phone', viewport: PHONE_VIEWPORT, fontScale: 1 };

const standardVariants = [
  { ...tablet, scheme: 'light', language: 'en' },
  { ...tablet, scheme: 'dark', language: 'es' },
  { ...phone, scheme: 'light', language: 'es' },
  { ...phone, scheme: 'dark', language: 'en' },
] as const;

/** The tightest layouts, run with `SCREENSHOT_VARIANTS=extra`. */
const extraVariants = [
  {
    device: 'small-phone',
    viewport: { width: 360, height: 740 },
    fontScale: 1.3,
    scheme: 'light',
    language: 'es',
  },
  {
    device: 'portrait-tablet',
    viewport: { width: 834, height: 1194 },
    fontScale: 1,
    scheme: 'light',
    language: 'es',
  },
] as const;

const variants = process.env.SCREENSHOT_VARIANTS === 'extra' ? extraVariants : standardVariants;

/** Lets measured layouts settle before a picture. */
const LAYOUT_DELAY_MS = 250;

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

/** Runs in the page. It imitates the system's text size, which titles and navigation barely follow. */
function scaleText(fontScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir=auto]:not([data-scaled]), input:not([data-scaled])',
  );
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = '';
    const isTitle = element.role === 'heading' && parseFloat(fontSize) > 30;
    if (isTitle || element.closest('[aria-hidden=true], [role=navigation]')) continue;
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}

/** Defines one walk through some screens, which runs once per device, scheme and language variant. */
export function defineScreenshots(
  title: string,
  walk: (context: ScreenshotContext) => Promise<void>,
): void {
  for (const { device, viewport, fontScale, scheme, language } of variants) {
    const suffix = `${device}--${scheme}--${language}`;
    test.describe(() => {
      test.use({ viewport, colorScheme: scheme, locale: locales[language] });
      test(`${title} ${suffix}`, async ({ page }) => {
        async function capture(screen: string, state: string, window = page): Promise<void> {
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          if (fontScale !== 1) {
            await page.evaluate(scaleText, fontScale);
            await page.waitForTimeout(LAYOUT_DELAY_MS);
          }
          await window.screenshot({ path: `screenshots/${screen}--${state}--${suffix}.png` });
          expect.soft(await findAccessibilityViolations(window), `${screen}--${state}`).toEqual([]);
        }
        await walk({
          page,
          isPhone: viewport.width < TABLET_MIN_WIDTH,
          text: { en, es }[language],
          capture,
        });
      });
    });
  }
}
