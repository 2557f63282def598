import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestCode } from '../../api/generated';
import { zSignInCodeRequest } from '../../api/generated/zod.gen';
import { FoyerMark } from '../../components/app/FoyerMark';
import { SubmitButton, TextField } from '../../components/form';
import { AppText, Row, Screen, Stack } from '../../components/ui';
import { VisitorEntry } from '../../components/visitors/VisitorEntry';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useAppForm } from '../../hooks/useAppForm';
import { spacing } from '../../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { SignInAccessory } = useAdapters();
  const { control, submission } = useAppForm({
    schema: zSignInCodeRequest,
    defaultValues: { email: '' },
    async onSubmit(body) {
      await requestCode({ body });
      navigation.navigate('VerifyCode', { email: body.email });
    },
  });

  return (
    <Screen footer={<SubmitButton submission={submission} submitLabel={t('auth.signIn.submit')} />}>
      <Row gap="md" style={styles.wordmark}>
        <FoyerMark size={44} />
        <AppText variant="title">{t('auth.signIn.appName')}</AppText>
      </Row>
      <Stack gap="md" style={styles.introduction}>
        <AppText role="heading" variant="display">
          {t('auth.signIn.title')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('auth.signIn.subtitle')}</AppText>
      </Stack>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('auth.signIn.email')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <VisitorEntry />
      {SignInAccessory && <SignInAccessory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginTop: spacing.xl },
  introduction: { marginTop: spacing.xxl, marginBottom: spacing.md },
});
