import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RegionalOptionsResponse } from '../../api/generated';
import { useAccount } from '../../contexts/AccountContext';
import { type SetupKind, useSetupForm } from '../../hooks/organization/useSetupForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { BrandTheme } from '../app/BrandTheme';
import { FormScreen } from '../form';
import { AppText, ProgressBar, ScreenHeader, Stack } from '../ui';
import { BranchStep, BrandStep, HoursStep, ServiceStep } from './SetupSteps';

/** Each step is named after the form value that it edits. */
const stepComponents = {
  brand: BrandStep,
  branch: BranchStep,
  weekly_hours: HoursStep,
  service: ServiceStep,
};
type Step = keyof typeof stepComponents;

const BRANCH_STEPS: [Step, ...Step[]] = ['branch', 'weekly_hours'];
const BRAND_STEPS: [Step, ...Step[]] = ['brand', ...BRANCH_STEPS, 'service'];

export function SetupWizard({
  kind,
  options,
}: {
  kind: SetupKind;
  options: RegionalOptionsResponse;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, control, submission } = useSetupForm(kind, options);
  const currentColor = useAccount().currentMembership?.brand.primary_color;
  const pickedColor = useWatch({ control, name: 'brand.primary_color' });

  const steps = kind === 'branch' ? BRANCH_STEPS : BRAND_STEPS;
  const [step, setStep] = useState(steps[0]);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const StepFields = stepComponents[step];

  const goBack = () => (previousStep ? setStep(previousStep) : navigation.goBack());
  useHardwareBack(goBack);

  async function submitStep(): Promise<void> {
    if (!nextStep) {
      await submission.submit();
      // The server may have refused a value of an earlier step.
      setStep(steps.find((name) => form.getFieldState(name).invalid) ?? step);
    } else if (await form.trigger(['owner_name', step], { shouldFocus: true })) {
      setStep(nextStep);
    }
  }

  const stepCounter = (
    <AppText variant="small" color="onSurfaceVariant">
      {t('organization.setup.step', { number: stepIndex + 1, total: steps.length })}
    </AppText>
  );

  return (
    <BrandTheme brandColor={kind === 'branch' ? currentColor : pickedColor}>
      <FormScreen
        header={<ScreenHeader action={stepCounter} onBack={goBack} />}
        submission={{ ...submission, submit: submitStep }}
        submitLabel={t(nextStep ? 'common.actions.continue' : `organization.setup.finish.${kind}`)}
      >
        <ProgressBar progress={(stepIndex + 1) / steps.length} />
        <Stack gap="xs">
          <AppText role="heading" variant="title">
            {t(`organization.setup.titles.${step}`)}
          </AppText>
          <AppText color="onSurfaceVariant">{t(`organization.setup.hints.${step}`)}</AppText>
        </Stack>
        <StepFields kind={kind} form={form} options={options} />
      </FormScreen>
    </BrandTheme>
  );
}
