import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DraftCard } from './DraftCard';
import type { TemplateGroup, TemplateResponse } from '../../api/generated';
import { useTemplateForm } from '../../hooks/contracts/useTemplateForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../theme';
import { SubmitButton, TextField } from '../form';
import { AppText, Banner, Button, Screen, ScreenHeader, Sheet, TextButton } from '../ui';
import { TemplateArchiveButton } from './TemplateArchiveButton';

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
        minHeight={400}
        label={t('contracts.editor.body')}
        hint={t('contracts.editor.bodyHint')}
        onSelectionChange={(event) => setBodySelection(event.nativeEvent.selection)}
      />
      {template && <TemplateArchiveButton template={template} />}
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

const styles = StyleSheet.create({
  placeholderBar: { marginHorizontal: -spacing.page },
  placeholders: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.page },
});
