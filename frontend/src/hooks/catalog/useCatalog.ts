import { useQuery } from '@tanstack/react-query';

import type { CatalogResponse, ServiceResponse } from '../../api/generated';
import { getCatalogOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

export function isClassService(service: ServiceResponse): boolean {
  return Boolean(service.class_capacity);
}

function addActiveItems(catalog: CatalogResponse) {
  return {
    ...catalog,
    activeServices: catalog.services.filter((service) => !service.is_archived),
    activeResources: catalog.resources.filter((resource) => !resource.is_archived),
  };
}

export type Catalog = ReturnType<typeof addActiveItems>;

export function useCatalog() {
  return useQuery({ ...getCatalogOptions({ path: useBranch().path }), select: addActiveItems });
}
