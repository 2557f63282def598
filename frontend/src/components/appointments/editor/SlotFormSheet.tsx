import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';

import { SlotSubmitButton, type SlotSubmitButtonProps } from './SlotSubmitButton';
import { Sheet } from '../../ui';

interface SlotFormSheetProps<Input extends FieldValues, Output> extends SlotSubmitButtonProps {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  children: ReactNode;
  onClose(): void;
}

/** The sheet of a `form` that holds `SlotValues`. Its footer shows their conflict. */
export function SlotFormSheet<Input extends FieldValues, Output>({
  title,
  form,
  children,
  onClose,
  ...buttonProps
}: SlotFormSheetProps<Input, Output>) {
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={buttonProps.submission.hasUnsavedChanges}
      footer={
        <FormProvider {...form}>
          <SlotSubmitButton {...buttonProps} />
        </FormProvider>
      }
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
