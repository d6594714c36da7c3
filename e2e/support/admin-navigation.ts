import type { Page } from '@playwright/test';

export async function openAdminScreen(page: Page, rowTitle: string): Promise<void> {
  await page.getByRole('tab', { name: 'Admin' }).tap();
  await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).tap();
}

export async function openClosures(page: Page, locationName: string): Promise<void> {
  await openAdminScreen(page, `Options for ${locationName}`);
  await page.getByRole('button', { name: 'Closures' }).tap();
}
