import { expect, getButton, installApp, PHONE_VIEWPORT, test } from './preview';

test.use({ viewport: PHONE_VIEWPORT });

test('a form keeps its focused field and main button visible when the keyboard shrinks it', async ({
  page,
}) => {
  await installApp(page, 'demo', '/more');
  await getButton(page, 'Add something new').click();
  await getButton(page, 'Meeting').click();
  const lastField = page.getByRole('textbox', { name: 'Place' });
  await lastField.click();

  await page.setViewportSize({ ...PHONE_VIEWPORT, height: 460 });

  await expect(lastField).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^(Create|Save|Add)/)).toBeInViewport({ ratio: 1 });
});
