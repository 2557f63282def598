import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Placeholder, TemplateKind, TemplateResponse } from '../../api/generated';
import {
  createTemplateMutation,
  previewTemplateMutation,
  updateTemplateMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zTemplateUpdateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';

const NEW_TEMPLATE = { title: '', body: '', version: 0 };

export function useTemplateForm(kind: TemplateKind, template: TemplateResponse | undefined) {
  const navigation = useNavigation();
  const { path } = useBranch();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(createTemplateMutation());
  const update = useMutation(updateTemplateMutation());
  const preview = useMutation({ ...previewTemplateMutation(), onError: useFeedback().showError });
  const [bodySelection, setBodySelection] = useState<{ start: number; end: number }>();
  const { form, control, submission } = useAppForm({
    schema: zTemplateUpdateRequest,
    defaultValues: template ?? NEW_TEMPLATE,
    async onSubmit(values) {
      await (template
        ? update.mutateAsync({ path: { ...path, template_id: template.id }, body: values })
        : creation.mutateAsync({
            path,
            body: { ...values, kind, idempotency_key: idempotencyKey },
          }));
      navigation.goBack();
    },
  });

  /** Replaces the selection, or appends to a body that has never had the focus. */
  function insertPlaceholder(placeholder: Placeholder): void {
    const body = form.getValues('body');
    const { start, end } = bodySelection ?? { start: body.length, end: body.length };
    const prefix = `${body.slice(0, start)}{{${placeholder}}}`;
    form.setValue('body', prefix + body.slice(end), { shouldDirty: true });
    setBodySelection({ start: prefix.length, end: prefix.length });
  }

  async function openPreview(): Promise<void> {
    if (await form.trigger()) {
      preview.mutate({ path, body: { ...form.getValues(), kind } });
    }
  }

  return { control, submission, setBodySelection, insertPlaceholder, preview, openPreview };
}
