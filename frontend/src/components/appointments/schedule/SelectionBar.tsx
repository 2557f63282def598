import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CopySelection } from '../../../hooks/appointments/useCopySelection';
import { Button, Row } from '../../ui';

export function SelectionBar({ selection: { ids, stopSelecting } }: { selection: CopySelection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <Button variant="secondary" label={t('common.actions.cancel')} onPress={stopSelecting} />
      <Button
        label={t('schedule.selection.copy', { count: ids.length })}
        isDisabled={ids.length === 0}
        isFlexible
        onPress={() => navigation.navigate('CopyAppointments', { appointmentIds: ids })}
      />
    </Row>
  );
}
