import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Actor } from './business';
import type { Phone } from './phone';

const PHOTO_PATH = join(__dirname, '../../frontend/assets/icon.png');

const STROKE_OFFSETS = [
  [-90, -40],
  [-80, 30],
  [-50, -20],
  [-30, 25],
  [0, -5],
  [30, 20],
  [100, -15],
];

export function addTemplate({ api }: Actor, kind: 'customer' | 'onboarding', title: string) {
  return api.post('/contract-templates', { kind, title, body: 'I, {{name}}, agree.' });
}

export async function drawSignature({ page }: Phone): Promise<void> {
  const canvas = page.locator('canvas');
  await canvas.hover({ position: { x: 50, y: 110 } });
  const { x, y, width, height } = (await canvas.boundingBox())!;
  await page.mouse.down();
  for (const [right, down] of STROKE_OFFSETS) {
    await page.mouse.move(x + width / 2 + right, y + height / 2 + down);
  }
  await page.mouse.up();
}

export async function signOpenContract(phone: Phone): Promise<void> {
  await drawSignature(phone);
  await phone.tapButton('Agree and sign');
  await phone.page.locator('canvas').waitFor({ state: 'detached' });
}

export async function addPhoto(phone: Phone, buffer = readFileSync(PHOTO_PATH)): Promise<void> {
  await phone.tapButton('Add a photo');
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton('Choose from library'),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
