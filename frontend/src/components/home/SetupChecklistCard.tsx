import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupChecklist } from '../../api/generated';
import { hideSetupChecklistMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  AppText,
  Card,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Sheet,
  Stack,
  TextButton,
  Touchable,
} from '../ui';

/** Renders nothing once every step is done. */
export function SetupChecklistCard({ checklist }: { checklist: SetupChecklist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, hasModule } = useBranch();
  const [isOpen, setIsOpen] = useState(false);
  const dismissal = useMutation({
    ...hideSetupChecklistMutation(),
    onError: useFeedback().showError,
  });

  const allSteps: { name: keyof SetupChecklist; openScreen(): void }[] = [
    { name: 'has_hours', openScreen: () => navigation.navigate('BusinessHours') },
    { name: 'has_services', openScreen: () => navigation.navigate('Services') },
    { name: 'has_address', openScreen: () => navigation.navigate('BranchProfile') },
    { name: 'has_logo', openScreen: () => navigation.navigate('Brand') },
    { name: 'has_colleagues', openScreen: () => navigation.navigate('Employees') },
    {
      name: 'has_appointments',
      openScreen: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
    },
  ];
  const steps = allSteps.filter(
    ({ name }) => name !== 'has_appointments' || hasModule('appointments'),
  );
  const doneCount = steps.filter(({ name }) => checklist[name]).length;
  const title = t('business.checklist.title');

  if (doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <Card>
          <Row gap="md">
            <Icon name="sparkles-outline" color="primary" />
            <Stack isFlexible>
              <AppText weight="semiBold">{title}</AppText>
            </Stack>
            <AppText variant="small" color="onSurfaceVariant">
              {t('business.checklist.progress', { doneCount, total: steps.length })}
            </AppText>
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </Row>
          <ProgressBar progress={doneCount / steps.length} />
        </Card>
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {steps.map(({ name, openScreen }) => (
              <ListRow
                key={name}
                leading={
                  checklist[name] ? (
                    <Icon name="checkmark-circle" size={24} color="success" />
                  ) : (
                    <Icon name="ellipse-outline" size={24} color="outline" />
                  )
                }
                title={t(`business.checklist.steps.${name}.title`)}
                subtitle={
                  checklist[name]
                    ? t('common.actions.done')
                    : t(`business.checklist.steps.${name}.hint`)
                }
                onPress={() => {
                  setIsOpen(false);
                  openScreen();
                }}
              />
            ))}
          </RowGroup>
          <Stack align="center">
            <TextButton
              label={t('business.checklist.hide')}
              isDisabled={dismissal.isPending}
              onPress={() => dismissal.mutate({ path })}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
