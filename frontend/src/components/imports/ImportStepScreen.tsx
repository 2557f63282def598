import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText, Button, type ButtonProps, ProgressBar, Screen, ScreenHeader, Stack } from '../ui';

const STEPS = ['file', 'columns', 'preview'] as const;

interface ImportStepScreenProps extends PropsWithChildren {
  step: (typeof STEPS)[number];
  description: string;
  action: ButtonProps;
  onBack(): void;
}

export function ImportStepScreen({
  step,
  description,
  action,
  onBack,
  children,
}: ImportStepScreenProps) {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  useHardwareBack(onBack);

  const stepCounter = (
    <AppText variant="small" color="onSurfaceVariant">
      {t('organization.setup.step', { number: stepNumber, total: STEPS.length })}
    </AppText>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('imports.title')} action={stepCounter} onBack={onBack} />}
      footer={<Button {...action} />}
    >
      <ProgressBar progress={stepNumber / STEPS.length} />
      <Stack gap="xs">
        <AppText role="heading" variant="title">
          {t(`imports.${step}.title`)}
        </AppText>
        <AppText color="onSurfaceVariant">{description}</AppText>
      </Stack>
      {children}
    </Screen>
  );
}
