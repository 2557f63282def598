import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './types';

export const systemDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter, because Android's providers give a CSV file many different types.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name, size, file, mimeType } = asset;
    return {
      uri,
      name,
      byteCount: size,
      formPart: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' },
    };
  },
};
