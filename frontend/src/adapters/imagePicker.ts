import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImagePicker } from './types';

export const libraryImagePicker: ImagePicker = {
  async pickImage() {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.8,
      // Otherwise iOS returns HEIC, which the server does not decode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, file, fileName, mimeType } = asset;
    return {
      uri,
      formPart: file ?? { uri, name: fileName ?? 'image', type: mimeType ?? 'image/jpeg' },
    };
  },
};
