import { useTranslation } from 'react-i18next';

import type { ClassSessionSummary } from '../../api/generated';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../theme';
import { type ClassState, getClassState } from '../../utils/classes/classState';
import { StatusPill } from '../ui';

const stateTones: Record<ClassState, Tone> = {
  open: 'primary',
  full: 'warning',
  ended: 'neutral',
  cancelled: 'neutral',
};

export function ClassStatePill({ classSession }: { classSession: ClassSessionSummary }) {
  const { t } = useTranslation();
  const state = getClassState(classSession, useNow());
  return <StatusPill tone={stateTones[state]} label={t(`classes.states.${state}`)} />;
}
