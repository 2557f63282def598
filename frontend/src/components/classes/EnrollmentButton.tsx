import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSessionDetail } from '../../api/generated';
import { useRosterActions } from '../../hooks/classes/useRosterActions';
import { isClassFull } from '../../utils/classes/classState';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';
import { Button, type ButtonProps } from '../ui';

interface EnrollmentButtonProps extends Pick<ButtonProps, 'variant'> {
  classSession: ClassSessionDetail;
}

/** Gives a customer a seat, or a waitlist entry once the class is full. */
export function EnrollmentButton({ classSession, variant }: EnrollmentButtonProps) {
  const { t } = useTranslation();
  const { enrollCustomer, isPending } = useRosterActions(classSession);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t(isClassFull(classSession) ? 'classes.waitlist.add' : 'classes.roster.add');
  return (
    <>
      <Button
        variant={variant}
        isFlexible
        icon="person-add-outline"
        label={label}
        isLoading={isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CustomerPickerSheet
          title={label}
          onSelect={enrollCustomer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
