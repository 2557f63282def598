import { Sheet, type SheetProps, Stack, TextButton, type TextButtonProps } from '../ui';
import { SubmitButton, type SubmitProps } from './SubmitButton';

interface FormSheetProps extends SubmitProps, Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  destructiveAction?: TextButtonProps | false;
}

export function FormSheet({
  submission,
  submitLabel,
  isDestructive,
  destructiveAction,
  children,
  ...sheetProps
}: FormSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={submission.hasUnsavedChanges}
      footer={
        <SubmitButton
          submission={submission}
          submitLabel={submitLabel}
          isDestructive={isDestructive}
        />
      }
    >
      {children}
      {destructiveAction && (
        <Stack align="center">
          <TextButton color="error" {...destructiveAction} />
        </Stack>
      )}
    </Sheet>
  );
}
