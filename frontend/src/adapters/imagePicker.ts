import {
  CameraType,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImagePicker, PickedFile } from './types';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.8,
  // Otherwise iOS returns HEIC, which the server does not decode.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function getPickedFile(result: ImagePickerResult): PickedFile | null {
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  const { uri, file, fileName, fileSize, mimeType } = asset;
  return {
    uri,
    byteCount: fileSize,
    formPart: file ?? { uri, name: fileName ?? 'image', type: mimeType ?? 'image/jpeg' },
  };
}

export const systemImagePicker: ImagePicker = {
  pickImage: async () => getPickedFile(await launchImageLibraryAsync(OPTIONS)),
  takePhoto: async () =>
    getPickedFile(await launchCameraAsync({ ...OPTIONS, cameraType: CameraType.front })),
};
