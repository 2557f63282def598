import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ImportStepScreen } from './ImportStepScreen';
import { useBranch } from '../../contexts/BranchContext';
import { AppText, Banner, ListRow, RowGroup } from '../ui';

interface FileStepProps {
  errorMessage: string | undefined;
  isReading: boolean;
  onPickFile(): void;
}

export function FileStep({ errorMessage, isReading, onPickFile }: FileStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasModule } = useBranch();
  const hints = t('imports.file.hints', { returnObjects: true });

  return (
    <ImportStepScreen
      step="file"
      description={t('imports.file.description')}
      action={{
        label: t(isReading ? 'imports.file.reading' : 'imports.file.choose'),
        isLoading: isReading,
        onPress: onPickFile,
      }}
      onBack={navigation.goBack}
    >
      {errorMessage ? <Banner tone="error" title={errorMessage} /> : null}
      <RowGroup>
        <ListRow icon="people-outline" {...hints.customers} />
        {hasModule('programs') && <ListRow icon="albums-outline" {...hints.sessions} />}
        <ListRow icon="shield-checkmark-outline" {...hints.repeat} />
      </RowGroup>
      <AppText variant="small" color="onSurfaceVariant" align="center">
        {t('imports.file.limits')}
      </AppText>
    </ImportStepScreen>
  );
}
