import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { describeFailure, type Failure, getFailure } from '../../api/errors';
import { getIdCard } from '../../api/generated';
import { checkInByCodeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { formatAttendeeName } from '../../utils/appointments/checkIn';
import { decodeScannedText } from '../../utils/codes';
import { joinDetails } from '../../utils/text';

/** Acts on what staff scan, and holds the result of the latest scan. */
export function useCheckInScan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const checkIn = useMutation(checkInByCodeMutation());
  // A mutation, so that each scan asks the server: a cached card could hide that its holder left.
  const cardLookup = useMutation({
    mutationFn: async (employeeId: string) =>
      (await getIdCard({ path: { ...path, employee_id: employeeId } })).data,
  });
  const [failure, setFailure] = useState<Failure>();
  const [latestText, setLatestText] = useState('');

  function reportSuccess(announcement: string): void {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function reportFailure(newFailure: Failure): void {
    setFailure(newFailure);
    void notificationAsync(NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(describeFailure(newFailure));
  }

  function handleScan(text: string): void {
    setLatestText(text);
    setFailure(undefined);
    checkIn.reset();
    cardLookup.reset();

    const onError = (error: unknown) => reportFailure(getFailure(error));
    const content = decodeScannedText(text);
    switch (content.kind) {
      case 'code':
        return checkIn.mutate(
          { path, body: { code: content.code } },
          {
            onSuccess: (appointment) =>
              reportSuccess(t('checkIn.done', { name: formatAttendeeName(appointment) })),
            onError,
          },
        );
      case 'idCard':
        return cardLookup.mutate(content.employeeId, {
          onSuccess: ({ name, status }) =>
            reportSuccess(joinDetails(name, t(`identity.statuses.${status}`))),
          onError,
        });
      case 'bookingLink':
        return navigation.navigate('VisitorBooking', { bookingCode: content.bookingCode });
      case 'privateLink':
        return navigation.navigate('VisitorConfirmation', { token: content.token });
      case 'unknown':
        return reportFailure({ code: 'code_not_recognized', params: {} });
    }
  }

  return {
    handleScan,
    retryScan: () => handleScan(latestText),
    isChecking: checkIn.isPending || cardLookup.isPending,
    idCard: cardLookup.data,
    appointment: checkIn.data,
    failure,
  };
}
