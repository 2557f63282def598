import { useTranslation } from 'react-i18next';

import { AppText, Button, Icon, Stack } from '../ui';

type CameraProblem = 'denied' | 'blocked' | 'failed';

/** Explains why there is no camera picture, and offers the remedy. */
export function CameraNotice({
  problem,
  onResolve,
}: {
  problem: CameraProblem;
  onResolve(): void;
}) {
  const { t } = useTranslation();
  return (
    <Stack align="center" gap="lg">
      <Icon name="videocam-off-outline" size={48} color="onHeroVariant" />
      <Stack gap="sm">
        <AppText role="heading" variant="heading" color="onHero" align="center">
          {t(`checkIn.scanner.camera.${problem}.title`)}
        </AppText>
        <AppText color="onHeroVariant" align="center">
          {t(`checkIn.scanner.camera.${problem}.message`)}
        </AppText>
      </Stack>
      <Button
        variant="onHero"
        label={t(`checkIn.scanner.camera.${problem}.action`)}
        onPress={onResolve}
      />
    </Stack>
  );
}
