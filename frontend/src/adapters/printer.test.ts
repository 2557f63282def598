import { printAsync } from 'expo-print';

import { systemPrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const poster = { title: 'Poster', html: '<p>Scan to book</p>' };

function failPrinting(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('closing the print dialog is not a failure', async () => {
  failPrinting('ERR_PRINT_INCOMPLETE');

  await expect(systemPrinter.printDocument(poster)).resolves.toBeUndefined();
});

test('a failed print job is reported', async () => {
  failPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(systemPrinter.printDocument(poster)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
