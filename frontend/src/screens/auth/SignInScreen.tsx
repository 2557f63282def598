import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestCode } from '../../api/generated';
import { zSignInCodeRequest } from '../../api/generated/zod.gen';
import { FoyerMark } from '../../components/app/FoyerMark';
import { LanguageSheet } from '../../components/auth/LanguageSheet';
import { SubmitButton, TextField } from '../../components/form';
import { AppText, IconButton, Row, Screen, Stack } from '../../components/ui';
import { VisitorEntry } from '../../components/visitors/VisitorEntry';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useAppForm } from '../../hooks/useAppForm';
import { applyLanguage } from '../../i18n/languages';
import { spacing } from '../../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { SignInAccessory } = useAdapters();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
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
        <Stack isFlexible>
          <AppText variant="title">{t('auth.signIn.appName')}</AppText>
        </Stack>
        <IconButton
          icon="language-outline"
          background="surface"
          label={t('account.language')}
          onPress={() => setIsChoosingLanguage(true)}
        />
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
      {isChoosingLanguage && (
        <LanguageSheet onSelect={applyLanguage} onClose={() => setIsChoosingLanguage(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginTop: spacing.xl },
  introduction: { marginTop: spacing.xxl, marginBottom: spacing.md },
});
