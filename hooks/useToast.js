import { hideToast, showToast, useToastStore } from '../stores/toastStore';

/** Returns the function that shows a short confirmation at the foot of the screen. */
export function useShowToast() {
  return showToast;
}

export function useToast() {
  return { ...useToastStore(), hideToast };
}
