import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage, isConnectionError } from '../../api/errors';
import {
  requestCodeMutation,
  verifyCodeMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { CODE_LENGTH, CodeInput } from '../../components/auth/CodeInput';
import {
  AppText,
  Banner,
  Button,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  TextButton,
} from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { getLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { padTwoDigits } from '../../utils/time';

const RESEND_DELAY_SECONDS = 30;

export function VerifyCodeScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    ...verifyCodeMutation(),
    onSuccess: ({ token }) => signIn(token),
    onError(error) {
      // After a lost connection the same code can be sent again.
      if (!isConnectionError(error)) {
        setCode('');
      }
    },
  });
  const resending = useMutation({ ...requestCodeMutation(), onSuccess: restartCountdown });
  const error = verification.error ?? resending.error;

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && !verification.isPending) {
      resending.reset();
      verification.mutate({
        body: { email, code: newCode, device_name: Constants.deviceName, language: getLanguage() },
      });
    }
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    resending.mutate({ body: { email } });
  }

  const footer = code.length === CODE_LENGTH && (
    <Button
      label={t(verification.isError ? 'common.actions.tryAgain' : 'auth.code.checking')}
      isLoading={!verification.isError}
      onPress={() => handleCodeChange(code)}
    />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Stack gap="md" style={styles.introduction}>
        <AppText role="heading" variant="display">
          {t('auth.code.title')}
        </AppText>
        <Stack>
          <AppText color="onSurfaceVariant">{t('auth.code.sentTo')}</AppText>
          <AppText weight="semiBold">{email}</AppText>
        </Stack>
      </Stack>
      <CodeInput
        code={code}
        hasError={verification.isError && code === ''}
        onChange={handleCodeChange}
      />
      {error && <Banner tone="error" title={getErrorMessage(error)} />}
      {resending.isSuccess && <Banner tone="success" title={t('auth.code.resent')} />}
      <Row justify="space-between">
        {secondsLeft > 0 ? (
          <AppText color="onSurfaceVariant">
            {t('auth.code.resendIn', { time: `0:${padTwoDigits(secondsLeft)}` })}
          </AppText>
        ) : (
          <TextButton
            label={t('auth.code.resend')}
            isDisabled={resending.isPending}
            onPress={resendCode}
          />
        )}
        <TextButton label={t('auth.code.changeEmail')} onPress={navigation.goBack} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginVertical: spacing.lg },
});
