import { useTranslation } from 'react-i18next';

import type { ResourceResponse } from '../../api/generated';
import { ResourceSheet } from '../../components/catalog/ResourceSheet';
import {
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  StatusPill,
} from '../../components/ui';
import { type Catalog, useCatalog } from '../../hooks/catalog/useCatalog';
import { useItemEditor } from '../../hooks/useItemEditor';

export function ResourcesScreen() {
  const { t } = useTranslation();
  const query = useCatalog();
  const editor = useItemEditor<ResourceResponse>();
  const addAction = { label: t('catalog.resources.add'), onPress: editor.open };

  function renderResources({ resources }: Catalog) {
    if (resources.length === 0) {
      return (
        <EmptyState
          illustration="cube"
          title={t('catalog.resources.emptyTitle')}
          message={t('catalog.resources.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <RowGroup>
        {resources.map((resource) => (
          <ListRow
            key={resource.id}
            icon="cube-outline"
            title={resource.name}
            subtitle={t('catalog.resources.capacityCount', { count: resource.capacity })}
            trailing={resource.is_archived && <StatusPill label={t('catalog.archived')} />}
            onPress={() => editor.open(resource)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('catalog.resources.title')} />}
      fab={query.data?.resources.length ? addAction : undefined}
      query={query}
    >
      <QueryView query={query}>{renderResources}</QueryView>
      {editor.isOpen && <ResourceSheet resource={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
