import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { TemplateResponse } from '../../api/generated';
import { setTemplateArchivedMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { Stack, TextButton } from '../ui';

export function TemplateArchiveButton({
  template: { id, kind, title, is_archived },
}: {
  template: TemplateResponse;
}) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const archiving = useMutation({
    ...setTemplateArchivedMutation(),
    onSuccess: (template) =>
      showToast({
        title: t(template.is_archived ? 'contracts.editor.archived' : 'contracts.editor.restored'),
      }),
    onError: showError,
  });

  async function toggleArchived(): Promise<void> {
    const question = {
      title: t('contracts.editor.archiveTitle', { title }),
      message: t(`contracts.templates.${kind}.archiveMessage`),
      confirmLabel: t('contracts.editor.archive'),
      isDestructive: true,
    };
    if (is_archived || (await confirmAction(question))) {
      archiving.mutate({ path: { ...path, template_id: id }, body: { is_archived: !is_archived } });
    }
  }

  return (
    <Stack align="center">
      <TextButton
        color={is_archived ? 'primary' : 'error'}
        label={t(is_archived ? 'contracts.editor.restore' : 'contracts.editor.archive')}
        isDisabled={archiving.isPending}
        onPress={toggleArchived}
      />
    </Stack>
  );
}
