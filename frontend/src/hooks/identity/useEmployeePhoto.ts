import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchDataUri } from '../../api/dataUri';
import { listEmployeePhotosOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

/** Events report changes, so each newly mounted avatar need not refetch the list. */
const LIST_STALE_TIME_MS = 10 * 60_000;

/** `photoUri` is a data URI, which an image and a printed document can use without the token. */
export function useEmployeePhoto(employeeId: string): { hasPhoto: boolean; photoUri?: string } {
  const { path } = useBranch();
  const { data: fileId } = useQuery({
    ...listEmployeePhotosOptions({ path }),
    select: (photos) => photos.find((photo) => photo.employee_id === employeeId)?.file_id,
    staleTime: LIST_STALE_TIME_MS,
  });
  // The key has no topic, because a file never changes.
  const { data: photoUri } = useQuery({
    queryKey: [{ _id: 'employeePhotoUri', path, fileId }],
    queryFn: fileId
      ? () => fetchDataUri(`/branches/${path.branch_id}/employee-photos/${fileId}`)
      : skipToken,
    staleTime: Infinity,
  });
  return { hasPhoto: fileId !== undefined, photoUri };
}
