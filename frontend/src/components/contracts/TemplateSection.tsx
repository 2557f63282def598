import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { TemplateGroup, TemplateResponse } from '../../api/generated';
import { reorderTemplatesMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { moveItem } from '../../utils/lists';
import { AppText, IconButton, ListRow, Row, RowGroup, Section, Stack } from '../ui';

/** The active templates of one kind. Onboarding documents can be moved up and down. */
export function TemplateSection({
  group: { kind, templates: allTemplates },
}: {
  group: TemplateGroup;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const reordering = useMutation({
    ...reorderTemplatesMutation(),
    onError: useFeedback().showError,
  });
  const templates = allTemplates.filter((template) => !template.is_archived);
  const templateIds = templates.map(({ id }) => id);
  const canReorder = kind === 'onboarding' && templates.length > 1;

  function renderMoveButton({ id, title }: TemplateResponse, direction: 'up' | 'down') {
    const newIndex = templateIds.indexOf(id) + (direction === 'up' ? -1 : 1);
    return (
      <IconButton
        icon={`arrow-${direction}`}
        color="onSurfaceVariant"
        label={t(`contracts.templates.move.${direction}`, { title })}
        isDisabled={reordering.isPending || templateIds[newIndex] === undefined}
        onPress={() =>
          reordering.mutate({ path, body: { template_ids: moveItem(templateIds, id, newIndex) } })
        }
      />
    );
  }

  return (
    <Section title={t(`contracts.templates.${kind}.title`)}>
      <RowGroup>
        {templates.map((template) => (
          <Row key={template.id}>
            <Stack isFlexible>
              <TemplateRow template={template} hasChevron={!canReorder} />
            </Stack>
            {canReorder && renderMoveButton(template, 'up')}
            {canReorder && renderMoveButton(template, 'down')}
          </Row>
        ))}
        <ListRow
          icon="add"
          title={t(`contracts.templates.${kind}.add`)}
          titleColor="primary"
          hasChevron={false}
          onPress={() => navigation.navigate('TemplateEditor', { kind })}
        />
      </RowGroup>
      <AppText variant="small" color="onSurfaceVariant">
        {t(`contracts.templates.${kind}.hint`)}
      </AppText>
    </Section>
  );
}

export function TemplateRow({
  template,
  hasChevron,
}: {
  template: TemplateResponse;
  hasChevron?: boolean;
}) {
  const navigation = useNavigation();
  const { id, kind, title, is_archived } = template;
  return (
    <ListRow
      icon={is_archived ? 'archive-outline' : 'document-text-outline'}
      title={title}
      hasChevron={hasChevron}
      onPress={() => navigation.navigate('TemplateEditor', { kind, templateId: id })}
    />
  );
}
