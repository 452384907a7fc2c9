import { readFileSync } from 'node:fs';

import { demoGroupIds } from '@/dev/demo/ids';

import {
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  selectMenuItem,
} from '../e2e/preview';
import * as steps from '../e2e/unitSteps';
import { createFile, openItem, selectItemAction, selectScreenAction } from '../e2e/unitSteps';
import { createPdf } from '../fixtures/pdf';
import { createPresentation } from '../fixtures/presentation';
import { defineScreenshots } from './defineScreenshots';

const WEB_PAGE_HTML = `<body style="margin: 24px; font-family: sans-serif">
  <h1>GeoGebra</h1><p>y = 0.75 x</p><input type="range"></body>`;

defineScreenshots('unit', async ({ page, text, capture }) => {
  const closeSheet = (): Promise<void> => getButton(page, text.common.action.close).click();
  await installApp(page, 'demo', steps.DEMO_UNIT_PATH);
  await capture('unit', 'default');
  await getButton(page, text.units.add.title).click();
  await getButton(page, text.units.kind.notebook).waitFor();
  await capture('unit', 'add-material');
  await getButton(page, text.units.kind.notebook).click();
  await getButton(page, text.units.add.newNotebook).waitFor();
  await capture('unit', 'add-notebook');
  await closeSheet();
  await steps.chooseSource(page, 'link', text);
  await getButton(page, text.common.action.create).click();
  await getText(page, text.units.link.invalid).waitFor();
  await capture('unit', 'link-invalid');
  await closeSheet();
  await selectScreenAction(page, text.units.copy.toGroup, text);
  await getButton(page, new RegExp(`^${text.units.copy.targetGroup}:`)).click();
  await selectMenuItem(page, '4º ESO C');
  await getText(page, text.units.copy.criteriaDropped).waitFor();
  await capture('unit', 'copy');
  await closeSheet();
  await selectScreenAction(page, text.units.file.share, text);
  await getText(page, text.units.file.privacy).waitFor();
  await capture('unit', 'share');
  const unitFile = await steps.confirmShare(page, text);

  await installApp(page, 'demo', `/group/${demoGroupIds.eso2B}`);
  await getButton(page, text.units.file.import).scrollIntoViewIfNeeded();
  await capture('units', 'default');
  await getButton(page, text.units.copy.fromGroup).click();
  await getButton(page, text.units.copy.submit).click();
  await getText(page, text.units.copy.chooseUnit).waitFor();
  await capture('units', 'copy-from');
  await closeSheet();
  await steps.pickUnitFile(page, unitFile, text);
  await getButton(page, text.units.file.importSubmit).waitFor();
  await capture('unit-import', 'preview');
  await getButton(page, text.common.action.back).click();
  await steps.pickUnitFile(page, createFile('Unit.pautaunit', Uint8Array.of(1)), text);
  await getText(page, text.units.file.unreadable).waitFor();
  await capture('unit-import', 'unreadable');

  await installApp(page, 'demo', '/years');
  await selectItemAction(page, '2026–27', text.units.nextYear.title, text);
  await getButton(page, text.units.nextYear.submit).waitFor();
  await capture('next-year', 'default');
});

defineScreenshots('material', async ({ page, text, capture }) => {
  async function goBack(): Promise<void> {
    await getButton(page, text.common.action.back).click();
    await page.waitForURL(/\/unit\//);
  }
  await page.route(steps.LINK_URL, (route) => route.abort('internetdisconnected'));
  await installApp(page, 'demo', steps.EMPTY_UNIT_PATH);
  await capture('unit', 'empty');
  await steps.addLink(page, 'GeoGebra', text);
  const lockedPdf = await createPdf({
    passwords: { userPassword: 'user', ownerPassword: 'owner' },
  });
  const files = [
    createFile('Ratio.pptx', createPresentation(['3 : 4', '75 %'])),
    createFile('Graph.png', steps.createGraphImage()),
    createFile('Keynote.key', Uint8Array.of(1)),
    createFile('Clip.mp4', Uint8Array.of(1)),
    createFile(`${'Proporcionalidad directa e inversa '.repeat(4)}.pdf`, await createPdf()),
    createFile('Pendulum.webm', readFileSync('test/fixtures/pendulum.webm')),
    createFile('Exam.pdf', lockedPdf),
  ];
  await steps.addFiles(page, files, text);
  await capture('unit', 'file-rejected');
  await restartApp(page);
  await selectItemAction(page, 'Ratio', text.units.material.moveToUnit, text);
  await getButton(page, text.common.action.close).waitFor();
  await capture('unit', 'move-material');
  await getButton(page, text.common.action.close).click();
  const states = [
    ['Ratio', 'slides', getText(page, '1 / 2')],
    ['Graph', 'image', page.getByTestId('ink-page-0')],
    ['Keynote', 'external', getText(page, text.units.viewer.externalTitle)],
    ['Clip', 'unreadable', getText(page, text.units.viewer.unreadableTitle)],
    ['GeoGebra', 'offline', getText(page, text.units.link.offlineTitle)],
  ] as const;
  for (const [title, state, content] of states) {
    await openItem(page, title);
    await content.waitFor();
    await capture('material', state);
    await goBack();
  }
  await openItem(page, 'Pendulum');
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.play());
  await capture('material', 'video');
  await goBack();
  await page.route(steps.LINK_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: WEB_PAGE_HTML }),
  );
  await openItem(page, 'GeoGebra');
  await page.frameLocator('iframe[title=GeoGebra]').getByRole('slider').waitFor();
  await getText(page, text.units.viewer.opening).waitFor({ state: 'hidden' });
  await capture('material', 'link');
  await goBack();
  await runCommand(page, 'removeAttachments');
  await openItem(page, 'Graph');
  await getText(page, text.units.viewer.missingTitle).waitFor();
  await capture('material', 'missing-file');
  await getButton(page, text.units.viewer.openSync).click();
  await page.waitForURL(/\/settings\/sync/);

  await installApp(page, 'demo', steps.DEMO_UNIT_PATH);
  await page.getByRole('listitem').first().getByRole('button').first().click();
  await getButton(page, text.common.action.edit).waitFor();
  await capture('material', 'note');
  await getButton(page, text.common.action.edit).click();
  await getButton(page, text.units.note.bold).waitFor();
  await capture('material', 'note-editor');
  await getButton(page, text.common.action.close).click();
  await goBack();
  await page.getByRole('listitem').nth(1).getByRole('button').first().click();
  await page.getByTestId('pdf-page-1').waitFor();
  await getText(page, '1 / 12').click();
  await getButton(page, text.units.viewer.go).waitFor();
  await capture('material', 'go-to-page');
  await getButton(page, text.units.viewer.page.replace('{{number}}', '4')).click();
  await page.getByTestId('pdf-page-4').waitFor();
  await capture('material', 'pdf');
});
