import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Phone } from './phone';

function readImportSample(name: string): Buffer {
  return readFileSync(join(__dirname, '../../backend/tests/fixtures/imports', name));
}

/** Picks a file on the import's first step: the sample called `name`, unless `content` is given. */
export async function chooseImportFile(
  phone: Phone,
  name: string,
  content: Buffer | string = readImportSample(name),
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton('Choose a file'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
