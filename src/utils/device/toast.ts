import { showMessage } from 'react-native-flash-message';

export function toast(message: string): void {
  showMessage({ message });
}

export function toastError(message: string): void {
  showMessage({ message, type: 'danger', duration: 5_000 });
}
