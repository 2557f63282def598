import { useTranslation } from 'react-i18next';

import { describeService } from './SelectionRows';
import type { VisitorCatalog, VisitorService } from '../../api/generated';
import { EmptyState, ListRow, RowGroup, Section } from '../ui';

interface ServiceStepProps {
  catalog: VisitorCatalog;
  onSelect(service: VisitorService): void;
}

export function ServiceStep({ catalog, onSelect }: ServiceStepProps) {
  const { t } = useTranslation();

  if (catalog.categories.length === 0) {
    return (
      <EmptyState
        illustration="pricetags"
        title={t('visitors.service.emptyTitle')}
        message={t('visitors.service.emptyMessage')}
      />
    );
  }
  return catalog.categories.map((category, index) => (
    <Section key={index} title={category.name ?? t('visitors.service.uncategorized')}>
      <RowGroup>
        {category.services.map((service) => (
          <ListRow
            key={service.id}
            {...describeService(service, catalog.brand.currency)}
            onPress={() => onSelect(service)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
