import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { ClassSessionDetail } from '../../api/generated';
import { cancelClassSessionMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, SwitchField } from '../form';
import { Banner, RowGroup } from '../ui';

const cancellationSchema = z.object({ should_cancel_later_sessions: z.boolean() });

interface ClassCancellationSheetProps {
  classSession: ClassSessionDetail;
  onClose(): void;
}

export function ClassCancellationSheet({ classSession, onClose }: ClassCancellationSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const { showToast } = useFeedback();
  const cancellation = useMutation(cancelClassSessionMutation());
  const { id, version, later_session_count: laterCount } = classSession;
  const countSessions = (includesLater: boolean) => (includesLater ? laterCount + 1 : 1);
  const { control, submission } = useAppForm({
    schema: cancellationSchema,
    defaultValues: { should_cancel_later_sessions: false },
    async onSubmit(values) {
      await cancellation.mutateAsync({
        path: { ...path, class_session_id: id },
        body: { ...values, version },
      });
      const count = countSessions(values.should_cancel_later_sessions);
      showToast({ title: t('classes.cancellation.done', { count }) });
      onClose();
    },
  });
  const sessionCount = countSessions(useWatch({ control, name: 'should_cancel_later_sessions' }));

  return (
    <FormSheet
      title={t('classes.cancellation.title')}
      submission={submission}
      submitLabel={t('classes.cancellation.submit', { count: sessionCount })}
      isDestructive
      onClose={onClose}
    >
      <Banner tone="warning" title={t('classes.cancellation.message')} />
      {laterCount > 0 && (
        <RowGroup>
          <SwitchField
            control={control}
            name="should_cancel_later_sessions"
            title={t('classes.cancellation.includeLater', { count: laterCount })}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
