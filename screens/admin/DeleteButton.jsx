import { TextButton } from '../../components/controls/TextButton';
import { useIsOffline } from '../../hooks/useConnection';

export function DeleteButton({ label, onPress }) {
  const isOffline = useIsOffline();
  return (
    <TextButton
      label={label}
      icon="delete-outline"
      color="critical"
      isDisabled={isOffline}
      onPress={onPress}
    />
  );
}
