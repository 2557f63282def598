import type { RegionalOptionsResponse } from '../../api/generated';
import { joinDetails } from '../text';

export function buildTimezoneOptions({ regions, timezones }: RegionalOptionsResponse) {
  return timezones.map(({ name, city, utc_offset }) => {
    const region = regions.find((candidate) => candidate.timezones.includes(name));
    return { value: name, label: city, description: joinDetails(region?.name, utc_offset) };
  });
}
