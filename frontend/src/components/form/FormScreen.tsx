import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Screen, type ScreenProps } from '../ui';
import { SubmitButton, type SubmitProps } from './SubmitButton';

export function FormScreen({
  submission,
  submitLabel,
  isDestructive,
  ...screenProps
}: SubmitProps & Pick<ScreenProps, 'header' | 'query' | 'children'>) {
  useDiscardGuard(submission.hasUnsavedChanges);
  return (
    <Screen
      {...screenProps}
      footer={
        <SubmitButton
          submission={submission}
          submitLabel={submitLabel}
          isDestructive={isDestructive}
        />
      }
    />
  );
}
