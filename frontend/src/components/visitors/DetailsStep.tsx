import { useTranslation } from 'react-i18next';

import { ChangeableRow, describeService } from './SelectionRows';
import type { VisitorCatalog, VisitorService } from '../../api/generated';
import type { VisitorForm } from '../../hooks/visitors/useVisitorForm';
import { formatDateTime } from '../../utils/time';
import { TextField } from '../form';
import { ListRow, RowGroup } from '../ui';

interface DetailsStepProps {
  catalog: VisitorCatalog;
  service: VisitorService;
  staffName: string;
  startAt: string;
  form: VisitorForm;
  onChangeTime(): void;
}

export function DetailsStep({
  catalog: { brand, branch },
  service,
  staffName,
  startAt,
  form: { control, setFocus },
  onChangeTime,
}: DetailsStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow {...describeService(service, brand.currency)} />
        <ChangeableRow
          title={formatDateTime(startAt, branch.timezone, 'long')}
          subtitle={staffName}
          onPress={onChangeTime}
        />
      </RowGroup>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('visitors.details.name')}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('visitors.details.phone')}
        hint={t('visitors.details.phoneHint', { brand: brand.name })}
        autoComplete="tel"
      />
    </>
  );
}
