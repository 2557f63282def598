import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { buildUploadOptions } from '../../api/client';
import {
  removeEmployeePhotoMutation,
  uploadEmployeePhotoMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useImagePicker } from '../useImagePicker';

export function usePhotoActions(employeeId: string) {
  const { t } = useTranslation();
  const { scanner } = useAdapters();
  const { confirmAction, showError, showToast } = useFeedback();
  const path = { ...useBranch().path, employee_id: employeeId };
  const upload = useMutation({
    ...uploadEmployeePhotoMutation(),
    onSuccess: () => showToast({ title: t('identity.photo.saved') }),
    onError: showError,
  });
  const removal = useMutation({ ...removeEmployeePhotoMutation(), onError: showError });
  const picker = useImagePicker((photo) => upload.mutate({ path, ...buildUploadOptions(photo) }));

  async function takePhoto(): Promise<void> {
    if ((await scanner.requestPermission()) === 'granted') {
      return picker.openCamera();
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
    choosePhoto: picker.openLibrary,
    removePhoto,
    isSaving: upload.isPending || removal.isPending,
  };
}
