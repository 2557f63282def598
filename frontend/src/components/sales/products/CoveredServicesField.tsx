import { useQuery } from '@tanstack/react-query';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BrandService } from '../../../api/generated';
import { listBrandServicesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { toggleItem } from '../../../utils/lists';
import { formatCoveredServices } from '../../../utils/sales/prepaid';
import { formatList } from '../../../utils/text';
import { type FieldBinding, PickerField } from '../../form';
import { Button, ChoiceRow, QueryView, RowGroup, Sheet } from '../../ui';

/** Holds service keys. An empty list covers every service, including ones added later. */
export function CoveredServicesField<Values extends FieldValues>(
  binding: FieldBinding<Values, string[]>,
) {
  const { t } = useTranslation();
  const query = useQuery(listBrandServicesOptions({ path: useBranch().path }));
  const { field, fieldState } = useController(binding);
  const selectedKeys: string[] = field.value;
  const isSelected = (service: BrandService) => selectedKeys.includes(service.service_key);
  const selectedNames = (query.data ?? []).filter(isSelected).map((service) => service.name);
  const areNamesLoaded = selectedNames.length === selectedKeys.length;
  const label = t('prepaid.products.services');

  function renderChoices(services: BrandService[]) {
    return (
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          title={t('prepaid.allServices')}
          isSelected={selectedKeys.length === 0}
          onPress={() => field.onChange([])}
        />
        {services
          .filter((service) => !service.is_archived || isSelected(service))
          .map((service) => (
            <ChoiceRow
              key={service.service_key}
              role="checkbox"
              title={service.name}
              subtitle={formatList(service.branch_names)}
              isSelected={isSelected(service)}
              onPress={() => field.onChange(toggleItem(selectedKeys, service.service_key))}
            />
          ))}
      </RowGroup>
    );
  }

  return (
    <PickerField
      label={label}
      valueText={
        areNamesLoaded
          ? formatCoveredServices(selectedNames)
          : t('prepaid.products.serviceCount', { count: selectedKeys.length })
      }
      errorMessage={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <Sheet
          title={label}
          footer={<Button label={t('common.actions.done')} onPress={closePicker} />}
          onClose={closePicker}
        >
          <QueryView query={query}>{renderChoices}</QueryView>
        </Sheet>
      )}
    />
  );
}
