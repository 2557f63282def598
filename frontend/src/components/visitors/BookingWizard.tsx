import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailsStep } from './DetailsStep';
import { getAnyStaffLabel } from './SelectionRows';
import { ServiceStep } from './ServiceStep';
import { TimeStep } from './TimeStep';
import { VisitorContract } from './VisitorContract';
import { VisitorHeader } from './VisitorHeader';
import type { VisitorCatalog, VisitorClassSession, VisitorService } from '../../api/generated';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useExitVisitorScreen } from '../../hooks/visitors/useExitVisitorScreen';
import { useVisitorForm } from '../../hooks/visitors/useVisitorForm';
import { formatDateTime } from '../../utils/time';
import { SubmitButton } from '../form';
import { AppText, Banner, Button, Screen } from '../ui';

const STEPS = ['service', 'time', 'details'] as const;
type Step = (typeof STEPS)[number];

interface BookingWizardProps {
  bookingCode: string;
  catalog: VisitorCatalog;
  /** Skips the first step, if `catalog` still has this service. */
  initialServiceId?: string;
}

export function BookingWizard({ bookingCode, catalog, initialServiceId }: BookingWizardProps) {
  const { t } = useTranslation();
  const exitScreen = useExitVisitorScreen();
  const [service, setService] = useState(() =>
    catalog.categories
      .flatMap(({ services }) => services)
      .find(({ id }) => id === initialServiceId),
  );
  const { form, control, submission, contract } = useVisitorForm(bookingCode, service?.id);
  const [staffId, startAt, shouldJoinWaitlist] = useWatch({
    control,
    name: ['staff_id', 'start_at', 'should_join_waitlist'],
  });
  const [classSession, setClassSession] = useState<VisitorClassSession>();
  const [step, setStep] = useState<Step>(service ? 'time' : 'service');
  const [date, setDate] = useState(catalog.first_date);
  const stepIndex = STEPS.indexOf(step);
  const staffName =
    catalog.staff.find(({ id }) => id === staffId)?.name ?? getAnyStaffLabel(service);

  function goBack(): void {
    const previousStep = STEPS[stepIndex - 1];
    if (!previousStep) {
      return exitScreen();
    }
    // The time is chosen afresh, because it may have been the reason for a refusal.
    form.setValue('start_at', '');
    form.clearErrors();
    setStep(previousStep);
  }

  useHardwareBack(goBack);
  useDiscardGuard(submission.hasUnsavedChanges);

  function selectClass(selected: VisitorClassSession | undefined): void {
    setClassSession(selected);
    form.setValue('class_session_id', selected?.id ?? null);
    form.setValue('start_at', selected?.start_at ?? '');
    form.setValue('should_join_waitlist', selected?.free_seat_count === 0);
  }

  function selectService(newService: VisitorService): void {
    selectClass(undefined);
    setService(newService);
    form.setValue('service_id', newService.id);
    if (staffId && !newService.staff_ids.includes(staffId)) {
      form.setValue('staff_id', null);
    }
    setStep('time');
  }

  function renderFooter() {
    if (!startAt) {
      return null;
    }
    const when = formatDateTime(startAt, catalog.branch.timezone);
    return step === 'details' ? (
      <SubmitButton
        submission={submission}
        submitLabel={
          shouldJoinWaitlist ? t('classes.visitor.join') : t('visitors.details.submit', { when })
        }
      />
    ) : (
      <Button label={t('visitors.time.continue', { when })} onPress={() => setStep('details')} />
    );
  }

  const header = (
    <VisitorHeader
      brand={catalog.brand}
      branch={catalog.branch}
      step={{ number: stepIndex + 1, total: STEPS.length }}
      onBack={goBack}
    />
  );

  return (
    // The key starts each step scrolled to its top.
    <Screen key={step} header={header} footer={renderFooter()}>
      <AppText role="heading" variant="title">
        {t(`visitors.${step}.title`)}
      </AppText>
      {step === 'service' && <ServiceStep catalog={catalog} onSelect={selectService} />}
      {step === 'time' && service && (
        <TimeStep
          bookingCode={bookingCode}
          catalog={catalog}
          service={service}
          staffName={staffName}
          form={form}
          date={date}
          onSelectDate={setDate}
          onSelectClass={selectClass}
          onChangeService={goBack}
        />
      )}
      {step === 'details' && shouldJoinWaitlist && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={t('classes.visitor.fullTitle')}
          message={t('classes.visitor.waitlistHint')}
        />
      )}
      {step === 'details' && service && startAt !== '' && (
        <DetailsStep
          catalog={catalog}
          service={service}
          staffName={classSession?.staff_name ?? staffName}
          startAt={startAt}
          form={form}
          onChangeTime={goBack}
        />
      )}
      {step === 'details' && contract && <VisitorContract draft={contract} form={form} />}
    </Screen>
  );
}
