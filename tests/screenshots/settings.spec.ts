import { expect } from '../e2e/support/app';
import { defineScreenshot } from './capture';

defineScreenshot('settings', async (app) => {
  await app.launch('/settings', { settings: { windLayer: true } });
  await expect(app.page.getByText(/^Offing \d/)).toBeVisible();
});

for (const pageName of ['waves', 'safety', 'privacy', 'attributions']) {
  defineScreenshot(`about-${pageName}`, async (app) => {
    await app.launch(`/about/${pageName}`);
    await expect(app.getButton('Close')).toBeVisible();
  });
}
