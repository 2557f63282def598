import type { BalanceSummary } from '../../api/generated';
import { useCatalog } from '../catalog/useCatalog';

/** Returns a function that tells whether a balance can pay for a service of the current branch. */
export function useServiceCoverage(): (balance: BalanceSummary, serviceId: string) => boolean {
  const services = useCatalog().data?.services ?? [];
  return ({ service_keys }, serviceId) =>
    service_keys.length === 0 ||
    services.some(({ id, service_key }) => id === serviceId && service_keys.includes(service_key));
}
