import { buildUploadOptions, DOWNLOAD_OPTIONS } from './client';
import { getFailure } from './errors';
import { uploadEmployeePhoto } from './generated';
import { client } from './generated/client.gen';
import { buildRefusal, stubServer } from '../../test/server';

describe('an upload', () => {
  const formPart = { uri: 'file:///cache/a.jpg', name: 'a.jpg', type: 'image/jpeg' };

  async function sendUpload() {
    const requests = stubServer(() => ({}));
    await uploadEmployeePhoto({
      path: { branch_id: 'branch', employee_id: 'employee' },
      ...buildUploadOptions({ uri: formPart.uri, formPart }),
    });
    return requests[0];
  }

  test('sends a form that holds the file descriptor', async () => {
    // Node's FormData turns the descriptor into a string, so the sent form cannot be read back.
    const append = jest.spyOn(FormData.prototype, 'append');

    const { data } = await sendUpload();

    expect(append.mock.calls).toEqual([['file', formPart]]);
    expect(data).toBe(append.mock.contexts[0]);
  });

  test('is labelled as a multipart form', async () => {
    const { headers } = await sendUpload();

    expect(headers.getContentType()).toBe('multipart/form-data');
  });
});

describe('a download', () => {
  const encodeText = (text) => Uint8Array.from(Buffer.from(text)).buffer;
  const downloadFile = () => client.get({ url: '/file', throwOnError: true, ...DOWNLOAD_OPTIONS });

  test('keeps its bytes', async () => {
    stubServer(() => ({ data: encodeText('PK') }));

    expect(Buffer.from((await downloadFile()).data).toString()).toBe('PK');
  });

  test.each([
    [JSON.stringify(buildRefusal('permission_denied').data), 'permission_denied'],
    ['<h1>Forbidden</h1>', 'internal_error'],
  ])('that is refused with %s fails as %s', async (body, expectedCode) => {
    stubServer(() => ({ status: 403, data: encodeText(body) }));

    expect(await downloadFile().catch(getFailure)).toMatchObject({ code: expectedCode });
  });
});
