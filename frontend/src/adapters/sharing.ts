import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './types';

// A file name holds at most 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[\s\\/:*?"<>|%#[\]{}^`]+/g;

export const systemSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, extension, mimeType, content }) {
    const characters = Array.from(name.replace(RESERVED_CHARACTERS, '-'));
    const file = new File(
      Paths.cache,
      `${characters.slice(0, MAX_NAME_LENGTH).join('')}.${extension}`,
    );
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
