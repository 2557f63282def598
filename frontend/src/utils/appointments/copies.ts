import type { CopyPreviewResponse, CopyTarget } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDateTime } from '../time';

const MAX_LISTED_COPY_COUNT = 3;

export function getCopyKey({ source_id, start_at }: CopyTarget): string {
  return `${source_id}/${start_at}`;
}

/** Names the skipped copies that `preview` showed as free. Returns '' if there are none. */
export function describeUnexpectedSkips(
  preview: CopyPreviewResponse,
  skippedCopies: CopyTarget[],
  timezone: string,
): string {
  const skippedKeys = new Set(skippedCopies.map(getCopyKey));
  const lines = preview.copies
    .filter((copy) => copy.conflict === null && skippedKeys.has(getCopyKey(copy)))
    .map(({ source_id, start_at }) =>
      i18n.t('schedule.copy.noLongerFree', {
        name: preview.sources.find(({ id }) => id === source_id)?.customer_name,
        when: formatDateTime(start_at, timezone),
      }),
    );
  const unlistedCount = lines.length - MAX_LISTED_COPY_COUNT;
  const remainder = unlistedCount > 0 ? [i18n.t('schedule.copy.more', { unlistedCount })] : [];
  return [...lines.slice(0, MAX_LISTED_COPY_COUNT), ...remainder].join('\n');
}
