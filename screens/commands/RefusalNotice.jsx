import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/display/Notice';
import { describeRefusal } from '../../helpers/commands/refusals';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Says why a command was not sent, and links to the command that is in its way. */
export function RefusalNotice({ refusal, site }) {
  const navigation = useNavigation();
  const { reason, commandId } = refusal;
  const { icon, title, message } = describeRefusal(reason);
  const lock = reason === 'maintenance_lock' ? site.maintenanceLock : null;

  useAnnouncement(title);

  return (
    <Notice
      icon={icon}
      color="critical"
      title={title}
      message={lock ? `${lock.userName}: “${lock.reason}”` : message}
      actionLabel={commandId ? 'View that command' : null}
      onAction={() => navigation.replace('CommandTracking', { commandId })}
    />
  );
}
