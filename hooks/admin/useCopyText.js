import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useShowToast } from '../useToast';

/** Returns a function that puts text on the clipboard. A toast that names label gives the outcome. */
export function useCopyText(label, onCopied) {
  const { sharing } = useServices();
  const showToast = useShowToast();
  const action = useAction(sharing.copyText, {
    successMessage: `${label} copied`,
    onSuccess: onCopied,
    onError: () => showToast('Couldn’t copy. Press and hold the text to select it.'),
  });
  return action.run;
}
