/** The adapters that bring a file into the app or send one out of it. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { systemDocumentPicker } from './documentPicker';
import { systemImagePicker } from './imagePicker';
import { systemPrinter } from './printer';
import { systemSharing } from './sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

describe('picking', () => {
  test.each([
    ['file picker', getDocumentAsync, systemDocumentPicker.pickDocument],
    ['photo library', launchImageLibraryAsync, systemImagePicker.pickImage],
    ['camera', launchCameraAsync, systemImagePicker.takePhoto],
  ])('a cancelled %s gives no file', async (_name, openPicker, pickFile) => {
    openPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile()).toBeNull();
  });

  test('a document without a MIME type gets one, which Android needs to upload it', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.csv', name: '顧客.csv' }] });

    expect((await systemDocumentPicker.pickDocument()).formPart).toEqual({
      uri: 'file:///a.csv',
      name: '顧客.csv',
      type: 'application/octet-stream',
    });
  });

  test('a photo without a file name gets one, which makes its form part a file', async () => {
    launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', fileName: null }] });

    expect((await systemImagePicker.takePhoto()).formPart).toEqual({
      uri: 'file:///a.jpg',
      name: 'image',
      type: 'image/jpeg',
    });
  });

  test('the photo library is asked to convert HEIC', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await systemImagePicker.pickImage();

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
    );
  });
});

describe('sharing', () => {
  function shareCsv(name, content = 'a,b') {
    return systemSharing.shareFile({ name, extension: 'csv', mimeType: 'text/csv', content });
  }

  test('dismissing the share sheet is not a failure', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await expect(systemSharing.shareText('Book here')).resolves.toBeUndefined();
  });

  test('a file name loses the characters that a path reserves', async () => {
    await shareCsv('Sales 1/3: #2');

    expect(getSharedFile().name).toBe('Sales-1-3-2.csv');
  });

  test('a long Chinese name fits the 255 bytes of a file name', async () => {
    await shareCsv('顧'.repeat(200));

    expect(Buffer.byteLength(decodeURI(getSharedFile().name))).toBeLessThanOrEqual(255);
  });

  test('a second file of the same name replaces the first', async () => {
    await shareCsv('Sales', 'first');

    await shareCsv('Sales', 'second');

    expect(await getSharedFile().text()).toBe('second');
  });
});

describe('printing', () => {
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

  test('a PDF is shared under the title of its document', async () => {
    const generatedFile = new File(Paths.cache, '5f0c.pdf');
    generatedFile.write('%PDF');
    printToFileAsync.mockResolvedValue({ uri: generatedFile.uri });

    await systemPrinter.sharePdf(poster);

    expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['Poster.pdf', '%PDF']);
  });
});
