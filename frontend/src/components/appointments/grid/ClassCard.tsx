import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFace } from './CardFace';
import { CardFrame } from './CardFrame';
import type { ClassSessionSummary } from '../../../api/generated';
import { toneColors } from '../../../theme';
import type { Rectangle } from '../../../utils/appointments/gridGeometry';
import { describeEntry, isOpenEntry } from '../../../utils/appointments/scheduleEntry';
import { formatMinute } from '../../../utils/time';

interface ClassCardProps extends Rectangle {
  classSession: ClassSessionSummary;
  startMinute: number;
  isLifted: boolean;
}

export const ClassCard = memo(function ClassCard({
  classSession,
  startMinute,
  isLifted,
  ...rectangle
}: ClassCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, is_cancelled: isCancelled } = classSession;
  const { title, subtitle } = describeEntry(classSession);
  const occupancy = isCancelled ? t('classes.states.cancelled') : subtitle;
  const time = formatMinute(startMinute);
  const refusalKey = isCancelled ? 'errors.class_cancelled' : 'errors.class_completed';

  return (
    <CardFrame
      label={t('classes.cardLabel', { service: title, occupancy, time })}
      rectangle={rectangle}
      isLifted={isLifted}
      moveRefusal={isOpenEntry(classSession) ? undefined : t(refusalKey)}
      onPress={() => navigation.navigate('ClassRoster', { classSessionId: id })}
    >
      <CardFace
        icon="people"
        lines={[title, occupancy, time]}
        height={rectangle.height}
        {...toneColors[isOpenEntry(classSession) ? 'primary' : 'neutral']}
      />
    </CardFrame>
  );
});
