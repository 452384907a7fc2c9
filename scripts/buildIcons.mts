// Draws the app icon, the adaptive icon and the splash image into assets/icons/.
import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from '../dev/server/chromium.mts';

const SIZE = 1024;
const PAGE = '<rect x="242" y="172" width="540" height="680" rx="64" fill="#FFFEFB"/>';

function drawMarks(ruleColor: string, marginColor: string, inkColor: string): string {
  const rules = [332, 452, 572, 692].map((y) => `M242 ${y}h540`).join('');
  return `<path d="${rules}" stroke="${ruleColor}" stroke-width="12"/>
    <path d="M352 172v680" stroke="${marginColor}" stroke-width="14"/>
    <path d="M410 590c70-50 130-150 112-205-14-40-62-16-66 50-4 70 8 140 52 137 42-3 56-92 92-88 34 4 8 86 52 86 26 0 46-22 62-46"
      fill="none" stroke="${inkColor}" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function scaleAroundCenter(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

const logo = PAGE + drawMarks('#C9D8F5', '#E11D48', '#111827');
const monochromeLogo = `<mask id="marks">${PAGE}${drawMarks('#555', '#000', '#000')}</mask>
  <rect width="${SIZE}" height="${SIZE}" mask="url(#marks)"/>`;

// Android masks adaptive and splash icons to a circle of about 61% of their width.
const images = {
  icon: `<rect width="${SIZE}" height="${SIZE}" fill="#1D61E7"/>${logo}`,
  'adaptive-foreground': scaleAroundCenter(logo, 0.66),
  'adaptive-monochrome': scaleAroundCenter(monochromeLogo, 0.66),
  splash: scaleAroundCenter(logo, 0.9),
};

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, content] of Object.entries(images)) {
  await page.setContent(
    `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" style="display:block">${content}</svg>`,
  );
  await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
}
await browser.close();
