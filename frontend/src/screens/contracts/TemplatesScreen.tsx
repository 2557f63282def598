import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { TemplateGroup } from '../../api/generated';
import { listTemplateGroupsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { TemplateRow, TemplateSection } from '../../components/contracts/TemplateSection';
import { QueryView, RowGroup, Screen, ScreenHeader, Section } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const query = useQuery(listTemplateGroupsOptions({ path: useBranch().path }));

  function renderGroups(groups: TemplateGroup[]) {
    const archivedTemplates = groups
      .flatMap((group) => group.templates)
      .filter((template) => template.is_archived);
    return (
      <>
        {groups.map((group) => (
          <TemplateSection key={group.kind} group={group} />
        ))}
        {archivedTemplates.length > 0 && (
          <Section title={t('contracts.templates.archived')}>
            <RowGroup>
              {archivedTemplates.map((template) => (
                <TemplateRow key={template.id} template={template} />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('contracts.templates.title')} />} query={query}>
      <QueryView query={query}>{renderGroups}</QueryView>
    </Screen>
  );
}
