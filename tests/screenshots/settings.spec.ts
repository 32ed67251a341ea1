import { expect } from '../e2e/support/app';
import { defineModalScreenshot } from './capture';

defineModalScreenshot('settings', async (app) => {
  await app.launch('/settings', { settings: { windLayer: true } });
  await expect(app.page.getByText(/^Offing \d/)).toBeVisible();
});

for (const pageName of ['waves', 'safety', 'privacy', 'attributions']) {
  defineModalScreenshot(`about-${pageName}`, async (app) => {
    await app.launch(`/about/${pageName}`);
    await expect(app.getButton('Close')).toBeVisible();
  });
}
