import type { Page } from '@playwright/test';
import { openAdminScreen } from './admin-navigation';

export async function openInsights(page: Page): Promise<void> {
  await openAdminScreen(page, 'Insights');
  await waitForReport(page);
}

export async function waitForReport(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Booked:/ }).waitFor();
}

export async function selectScope(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: /^(Location or floor|Floor):/ }).click();
  await page.getByRole('radio', { name }).click();
}

export async function selectPeriod(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Dates:/ }).click();
  await page.getByRole('radio', { name }).click();
}
