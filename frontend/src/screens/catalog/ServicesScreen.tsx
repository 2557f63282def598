import { useTranslation } from 'react-i18next';

import type { CategoryResponse, ServiceResponse } from '../../api/generated';
import { CategorySheet } from '../../components/catalog/CategorySheet';
import { ServiceSheet } from '../../components/catalog/ServiceSheet';
import {
  AppText,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  TextButton,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { type Catalog, useCatalog } from '../../hooks/catalog/useCatalog';
import { useItemEditor } from '../../hooks/useItemEditor';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/time';

export function ServicesScreen() {
  const { t } = useTranslation();
  const query = useCatalog();
  const serviceEditor = useItemEditor<ServiceResponse>();
  const categoryEditor = useItemEditor<CategoryResponse>();
  const addAction = { label: t('catalog.services.add'), onPress: serviceEditor.open };

  function renderCatalog({ categories, services, activeServices }: Catalog) {
    if (services.length === 0 && categories.length === 0) {
      return (
        <EmptyState
          illustration="pricetag"
          title={t('catalog.services.emptyTitle')}
          message={t('catalog.services.emptyMessage')}
          action={addAction}
        />
      );
    }
    const otherGroups = [
      {
        title: t(categories.length > 0 ? 'catalog.services.uncategorized' : 'catalog.services.all'),
        items: activeServices.filter((service) => !service.category_id),
      },
      { title: t('catalog.archived'), items: services.filter((service) => service.is_archived) },
    ];
    return (
      <>
        {categories.map((category) => (
          <Section
            key={category.id}
            title={category.name}
            action={{
              label: t('common.actions.edit'),
              accessibilityLabel: t('catalog.categories.editNamed', { name: category.name }),
              onPress: () => categoryEditor.open(category),
            }}
          >
            <ServiceRows
              services={activeServices.filter((service) => service.category_id === category.id)}
              onSelect={serviceEditor.open}
            />
          </Section>
        ))}
        {otherGroups
          .filter(({ items }) => items.length > 0)
          .map(({ title, items }) => (
            <Section key={title} title={title}>
              <ServiceRows services={items} onSelect={serviceEditor.open} />
            </Section>
          ))}
      </>
    );
  }

  const addCategoryButton = (
    <TextButton label={t('catalog.categories.add')} onPress={categoryEditor.open} />
  );
  const hasContent = Boolean(query.data?.services.length || query.data?.categories.length);

  return (
    <Screen
      header={<ScreenHeader title={t('catalog.services.title')} action={addCategoryButton} />}
      fab={hasContent ? addAction : undefined}
      query={query}
    >
      <QueryView query={query}>{renderCatalog}</QueryView>
      {serviceEditor.isOpen && (
        <ServiceSheet
          service={serviceEditor.item}
          categories={query.data?.categories ?? []}
          hasResources={Boolean(query.data?.activeResources.length)}
          onClose={serviceEditor.close}
        />
      )}
      {categoryEditor.isOpen && (
        <CategorySheet category={categoryEditor.item} onClose={categoryEditor.close} />
      )}
    </Screen>
  );
}

interface ServiceRowsProps {
  services: ServiceResponse[];
  onSelect(service: ServiceResponse): void;
}

function ServiceRows({ services, onSelect }: ServiceRowsProps) {
  const { t } = useTranslation();
  const { currency } = useBranch();

  if (services.length === 0) {
    return <AppText color="onSurfaceVariant">{t('catalog.categories.empty')}</AppText>;
  }
  return (
    <RowGroup>
      {services.map((service) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={joinDetails(
            formatDuration(service.duration_minutes),
            service.class_capacity !== null &&
              t('classes.service.summary', { capacity: service.class_capacity }),
            service.is_resource_required && t('catalog.services.needsResourceShort'),
          )}
          value={formatMoney(service.price, currency)}
          onPress={() => onSelect(service)}
        />
      ))}
    </RowGroup>
  );
}
