import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ClockedInEmployee } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { getFirstName } from '../../../utils/names';
import { formatTime } from '../../../utils/time';
import { EmployeeAvatar } from '../../identity/EmployeeAvatar';
import { AppText, Card, Grid, Section, Stack } from '../../ui';

export function ClockedInSection({ employees }: { employees: ClockedInEmployee[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, hasPermission } = useBranch();
  const teamAction = {
    label: t('attendance.home.seeAll'),
    accessibilityLabel: t('attendance.team.title'),
    onPress: () => navigation.navigate('TeamAttendance'),
  };

  function renderEmployee({ id, name, since }: ClockedInEmployee) {
    const time = formatTime(since, timezone);
    return (
      <Stack
        key={id}
        accessible
        role="group"
        aria-label={t('attendance.home.clockedInSince', { name, time })}
        align="center"
      >
        <EmployeeAvatar employeeId={id} name={name} size={44} />
        <AppText variant="small" weight="medium" numberOfLines={1}>
          {getFirstName(name)}
        </AppText>
        <AppText variant="small" color="onSurfaceVariant">
          {time}
        </AppText>
      </Stack>
    );
  }

  return (
    <Section
      title={t('attendance.home.clockedIn')}
      action={hasPermission('punches_edit') ? teamAction : undefined}
    >
      <Card>
        {employees.length === 0 ? (
          <AppText color="onSurfaceVariant">{t('attendance.home.nobodyClockedIn')}</AppText>
        ) : (
          <Grid columnCount={4}>{employees.map(renderEmployee)}</Grid>
        )}
      </Card>
    </Section>
  );
}
