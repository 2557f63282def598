import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WalkInCustomerField } from './WalkInCustomerField';
import { WalkInStaffField } from './WalkInStaffField';
import { useBranch } from '../../../contexts/BranchContext';
import { useWalkInForm } from '../../../hooks/appointments/useWalkInForm';
import { type Catalog, isClassService, useCatalog } from '../../../hooks/catalog/useCatalog';
import { ChipField, FormSheet, SelectField } from '../../form';
import { BlockSkeleton, QueryView } from '../../ui';
import { buildServiceOption, NoServices } from '../editor/ServiceRow';

/** More services than this are picked from a list, which takes one more tap. */
const MAX_SERVICE_CHIP_COUNT = 8;

export function WalkInSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const catalogQuery = useCatalog();
  const { form, control, submission } = useWalkInForm(onClose);
  const serviceId = useWatch({ control, name: 'service_id' });

  function renderServiceField({ activeServices }: Catalog) {
    const services = activeServices.filter((service) => !isClassService(service));
    if (services.length === 0) {
      return <NoServices />;
    }
    const fieldProps = {
      label: t('schedule.walkIn.service'),
      options: services.map((service) => buildServiceOption(service, currency)),
    };
    return services.length > MAX_SERVICE_CHIP_COUNT ? (
      <SelectField control={control} name="service_id" {...fieldProps} />
    ) : (
      <ChipField control={control} name="service_id" {...fieldProps} />
    );
  }

  return (
    <FormSheet
      title={t('schedule.walkIn.title')}
      submission={submission}
      submitLabel={t('schedule.walkIn.submit')}
      onClose={onClose}
    >
      <WalkInCustomerField form={form} />
      <QueryView query={catalogQuery} skeleton={<BlockSkeleton heights={[66]} />}>
        {renderServiceField}
      </QueryView>
      {serviceId !== '' && <WalkInStaffField control={control} serviceId={serviceId} />}
    </FormSheet>
  );
}
