import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DraftCard } from './DraftCard';
import type { TemplateGroup, TemplateResponse } from '../../api/generated';
import { setTemplateArchivedMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useTemplateForm } from '../../hooks/contracts/useTemplateForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../theme';
import { SubmitButton, TextField } from '../form';
import { AppText, Banner, Button, Screen, ScreenHeader, Sheet, Stack, TextButton } from '../ui';

interface TemplateFormProps {
  group: TemplateGroup;
  /** Undefined to add a template. */
  template?: TemplateResponse;
}

export function TemplateForm({ group: { kind, placeholders }, template }: TemplateFormProps) {
  const { t } = useTranslation();
  const { control, submission, setBodySelection, insertPlaceholder, preview, openPreview } =
    useTemplateForm(kind, template);
  useDiscardGuard(submission.hasUnsavedChanges);

  const previewButton = (
    <TextButton
      label={t('contracts.editor.preview')}
      isDisabled={preview.isPending}
      onPress={openPreview}
    />
  );
  const footer = (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.placeholderBar}
        contentContainerStyle={styles.placeholders}
      >
        <AppText variant="small" weight="medium" color="onSurfaceVariant">
          {t('contracts.editor.insert')}
        </AppText>
        {placeholders.map((placeholder) => (
          <Button
            key={placeholder}
            variant="secondary"
            isCompact
            label={t(`contracts.placeholders.${placeholder}`)}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ScrollView>
      <SubmitButton
        submission={submission}
        submitLabel={t(template ? 'common.actions.save' : 'contracts.editor.submit')}
      />
    </>
  );
  const title = t(template ? 'contracts.editor.editTitle' : `contracts.templates.${kind}.add`);

  return (
    <Screen header={<ScreenHeader title={title} action={previewButton} />} footer={footer}>
      {template?.is_archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title={t('contracts.editor.archivedNotice')}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('contracts.editor.title')}
        placeholder={t(`contracts.templates.${kind}.example`)}
      />
      <TextField
        control={control}
        name="body"
        kind="multiline"
        minHeight={300}
        label={t('contracts.editor.body')}
        hint={t('contracts.editor.bodyHint')}
        onSelectionChange={(event) => setBodySelection(event.nativeEvent.selection)}
      />
      {template && <ArchiveButton template={template} />}
      {preview.data && (
        <Sheet title={preview.data.title} onClose={preview.reset}>
          <DraftCard draft={preview.data} />
          <AppText variant="small" color="onSurfaceVariant">
            {t('contracts.editor.previewHint')}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

function ArchiveButton({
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

const styles = StyleSheet.create({
  placeholderBar: { marginHorizontal: -spacing.page },
  placeholders: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.page },
});
