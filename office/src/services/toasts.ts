import { Toast } from '@base-ui/react/toast';

const ERROR_TIMEOUT_MS = 12_000;

export const toastManager = Toast.createToastManager();

// The message is the toast's id, so a repeated message refreshes its toast instead of adding one.
export function showToast(message: string): void {
  toastManager.add({ id: message, title: message, type: 'success' });
}

export function showErrorToast(message: string): void {
  toastManager.add({ id: message, title: message, type: 'error', timeout: ERROR_TIMEOUT_MS });
}
