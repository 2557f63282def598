import { client } from './generated/client.gen';

/** Downloads a file of our server as a data URI, because a printed document cannot load one. */
export async function fetchDataUri(path: string): Promise<string> {
  const response = await client.get({
    url: path,
    responseType: 'blob',
    security: [{ scheme: 'bearer', type: 'http' }],
    throwOnError: true,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(response.data as Blob);
  });
}
