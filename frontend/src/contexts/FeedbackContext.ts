import { createRequiredContext } from './createRequiredContext';

export interface ToastContent {
  title: string;
  message?: string;
  /** An error stays until it is dismissed. */
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast(content: ToastContent): void;
  dismissToast(): void;
  /** Shows the reason of a failed request. It fits a mutation's `onError`. */
  showError(error: unknown): void;
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
