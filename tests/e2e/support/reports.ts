import type { Report } from '@/api/types';

import { expect, type App } from './app';

/** From the map, opens New Report and makes the two required choices. */
export async function fillReport(app: App, size = 'Chest', surface = 'Glassy') {
  await app.getButton('Report').click();
  await app.page.getByRole('radio', { name: size, exact: true }).click();
  await app.page.getByRole('radio', { name: surface, exact: true }).click();
}

/** Resolves to the report that the server published. */
export async function postReport(app: App, size?: string, surface?: string): Promise<Report> {
  await fillReport(app, size, surface);
  const response = app.page.waitForResponse(
    (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/reports'),
  );
  await app.getButton('Submit').click();
  await expect(app.page.getByText('New Report')).toBeHidden();
  return (await response).json();
}

export function getLogbookRows(app: App) {
  return app.sheet.getByRole('button', { name: /, (Pending|Posted|Failed|Expired|Private)$/ });
}
