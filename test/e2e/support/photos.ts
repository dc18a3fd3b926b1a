import type { Page } from '@playwright/test';
import sharp from 'sharp';

export function createJpeg(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'goldenrod' } }).jpeg();
}

/** Picks `content` in the photo field named `label`. */
export async function choosePhoto(page: Page, label: string, content?: Buffer) {
  const buffer = content ?? (await createJpeg(60, 40).toBuffer());
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `${label}: choose a picture` }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
