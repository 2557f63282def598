import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { PickedFile } from '../../adapters/types';
import { buildUploadOptions } from '../../api/client';
import { getErrorMessage } from '../../api/errors';
import {
  addBranch,
  addBrand,
  type BusinessSetupRequest,
  type RegionalOptionsResponse,
  setUpBusiness,
} from '../../api/generated';
import {
  getAccountOptions,
  uploadBrandLogoMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zBusinessSetupRequest } from '../../api/generated/zod.gen';
import { useAccount } from '../../contexts/AccountContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { FOYER_COLOR } from '../../theme';
import { buildDefaultDayHours, WEEKDAYS } from '../../utils/organization/weeklyHours';
import { useOpenBranch } from '../auth/useOpenBranch';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

/** A business includes a brand, and a brand includes a branch. */
export type SetupKind = 'business' | 'brand' | 'branch';
export type SetupValues = BusinessSetupRequest & { logo: PickedFile | null };

const businessSchema = zBusinessSetupRequest.extend({ logo: z.custom<PickedFile | null>() });

// Values that a kind does not ask for keep their defaults, and the server ignores them.
const schemas: Record<SetupKind, z.ZodType<SetupValues>> = {
  business: businessSchema,
  brand: businessSchema.extend({ owner_name: z.string() }),
  branch: businessSchema.extend({
    owner_name: z.string(),
    brand: z.custom<SetupValues['brand']>(),
    service: z.custom<SetupValues['service']>(),
  }),
};

function sendSetupRequest(kind: SetupKind, body: BusinessSetupRequest, currentBranchId?: string) {
  if (currentBranchId === undefined) {
    return setUpBusiness({ body });
  }
  const options = { path: { branch_id: currentBranchId }, body };
  return kind === 'brand' ? addBrand(options) : addBranch(options);
}

export function useSetupForm(kind: SetupKind, { regions }: RegionalOptionsResponse) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const openBranch = useOpenBranch();
  const currentBranch = useAccount().currentMembership?.branch;
  const logoUpload = useMutation({
    ...uploadBrandLogoMutation(),
    onError: (error) =>
      showToast({
        isError: true,
        title: t('organization.setup.logoFailed'),
        message: getErrorMessage(error),
      }),
  });

  const likelyTimezone = currentBranch?.timezone ?? getCalendars()[0].timeZone ?? '';
  const timezoneRegion = regions.find(({ timezones }) => timezones.includes(likelyTimezone));
  const region = timezoneRegion ?? regions.find(({ code }) => code === getLocales()[0].regionCode);

  return useAppForm({
    schema: schemas[kind],
    // Steps are validated before any submit, and their errors must clear while the user types.
    mode: 'onChange',
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      owner_name: '',
      logo: null,
      brand: {
        name: '',
        primary_color: FOYER_COLOR,
        currency: region?.currency ?? '',
        phone_region: region?.code ?? '',
      },
      branch: { name: '', address: '', timezone: timezoneRegion ? likelyTimezone : '' },
      weekly_hours: WEEKDAYS.map(buildDefaultDayHours),
      service: { name: '', duration_minutes: 60, price: '' },
    },
    async onSubmit({ logo, ...body }) {
      const { data } = await sendSetupRequest(kind, body, currentBranch?.id);
      await queryClient.fetchQuery({ ...getAccountOptions(), staleTime: 0 });
      openBranch(data.branch_id);
      if (logo) {
        logoUpload.mutate({ path: data, ...buildUploadOptions(logo) });
      }
    },
  });
}
