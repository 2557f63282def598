import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../adapters/types';
import { MAX_UPLOAD_BYTES } from '../api/client';
import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';

/** Calls `onPick` with an image that can be uploaded, and explains any other outcome. */
export function useImagePicker(onPick: (image: PickedFile) => void) {
  const { t } = useTranslation();
  const { imagePicker } = useAdapters();
  const { showToast } = useFeedback();

  async function pickFrom(openPicker: () => Promise<PickedFile | null>): Promise<void> {
    try {
      const image = await openPicker();
      if (image?.byteCount && image.byteCount > MAX_UPLOAD_BYTES) {
        showToast({ title: t('errors.request_too_large'), isError: true });
      } else if (image) {
        onPick(image);
      }
    } catch {
      showToast({ title: t('identity.photo.pickerFailed'), isError: true });
    }
  }

  return {
    openLibrary: () => pickFrom(imagePicker.pickImage),
    openCamera: () => pickFrom(imagePicker.takePhoto),
  };
}
