import { create } from 'zustand';

export const useToastStore = create(() => ({ message: '', isVisible: false }));

export function showToast(message) {
  useToastStore.setState({ message, isVisible: true });
}

export function hideToast() {
  useToastStore.setState({ isVisible: false });
}
