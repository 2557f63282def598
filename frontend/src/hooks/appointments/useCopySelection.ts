import { matchMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COPY_MUTATION_KEY } from './useCopyForm';
import { zCopyRequest } from '../../api/generated/zod.gen';
import { useFeedback } from '../../contexts/FeedbackContext';
import { toggleItem } from '../../utils/lists';
import { useHardwareBack } from '../useHardwareBack';

export type CopySelection = ReturnType<typeof useCopySelection>;

/** The appointments picked for a batch copy. They stay picked until the copy succeeds. */
export function useCopySelection() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const isActive = selectedIds !== undefined;
  const ids = selectedIds ?? [];
  const stopSelecting = () => setSelectedIds(undefined);

  useHardwareBack(stopSelecting, isActive);
  useEffect(() => {
    const successFilter = { mutationKey: COPY_MUTATION_KEY, status: 'success' } as const;
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && matchMutation(successFilter, event.mutation)) {
        setSelectedIds(undefined);
      }
    });
  }, [queryClient]);

  function selectIds(newIds: string[]): void {
    const { error } = zCopyRequest.shape.appointment_ids.safeParse(newIds);
    const sizeIssue = error?.issues.find((issue) => issue.code === 'too_big');
    if (sizeIssue) {
      showToast({
        isError: true,
        title: t('schedule.selection.tooMany', { maximum: Number(sizeIssue.maximum) }),
      });
    } else {
      setSelectedIds(newIds);
    }
  }

  return {
    isActive,
    ids,
    startSelecting: () => setSelectedIds([]),
    stopSelecting,
    toggleId: (id: string) => selectIds(toggleItem(ids, id)),
    addIds: (addedIds: string[]) => selectIds([...new Set([...ids, ...addedIds])]),
  };
}
