import type { Page } from '@playwright/test';
import { generatePhone, PASSWORD } from '../../support/factories';

export async function submitCredentials(page: Page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitPhone(page: Page, phone: string) {
  await page.getByRole('tab', { name: 'Phone' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function submitRegistration(page: Page, email: string, phone = generatePhone()) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Marina Alves');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign up' }).click();
}

export async function searchForCity(page: Page, query: string) {
  await page.getByRole('button', { name: 'Search for a city' }).click();
  await page.getByRole('searchbox', { name: 'City name' }).fill(query);
}
