import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../adapters/types';
import { buildUploadOptions, MAX_UPLOAD_BYTES } from '../../api/client';
import {
  removeEmployeePhotoMutation,
  uploadEmployeePhotoMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';

export function usePhotoActions(employeeId: string) {
  const { t } = useTranslation();
  const { imagePicker, scanner } = useAdapters();
  const { confirmAction, showError, showToast } = useFeedback();
  const path = { ...useBranch().path, employee_id: employeeId };
  const upload = useMutation({
    ...uploadEmployeePhotoMutation(),
    onSuccess: () => showToast({ title: t('identity.photo.saved') }),
    onError: showError,
  });
  const removal = useMutation({ ...removeEmployeePhotoMutation(), onError: showError });

  async function uploadFrom(openPicker: () => Promise<PickedFile | null>): Promise<void> {
    try {
      const photo = await openPicker();
      if (photo?.byteCount && photo.byteCount > MAX_UPLOAD_BYTES) {
        showToast({ title: t('errors.request_too_large'), isError: true });
      } else if (photo) {
        upload.mutate({ path, ...buildUploadOptions(photo) });
      }
    } catch {
      showToast({ title: t('identity.photo.pickerFailed'), isError: true });
    }
  }

  async function takePhoto(): Promise<void> {
    if ((await scanner.requestPermission()) === 'granted') {
      return uploadFrom(imagePicker.takePhoto);
    }
    showToast({
      title: t('identity.photo.cameraDenied'),
      isError: true,
      action: { label: t('identity.photo.openSettings'), onPress: scanner.openSettings },
    });
  }

  async function removePhoto(): Promise<void> {
    const question = t('identity.photo.removal', { returnObjects: true });
    if (await confirmAction({ ...question, isDestructive: true })) {
      removal.mutate({ path });
    }
  }

  return {
    takePhoto,
    choosePhoto: () => uploadFrom(imagePicker.pickImage),
    removePhoto,
    isSaving: upload.isPending || removal.isPending,
  };
}
