import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { Notice } from '../../components/display/Notice';
import { describeWarning } from '../../helpers/commands/warningMessages';
import { useClock } from '../../hooks/useClock';
import { useOpenAlarms } from '../../hooks/useFleet';

/** The warnings that apply now, then the action's own caution. */
export function CommandWarnings({ siteId, action, warnings }) {
  const clock = useClock();
  const siteAlarms = useOpenAlarms().filter((alarm) => alarm.siteId === siteId);
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning} color="critical" {...describeWarning(warning, siteAlarms, clock)} />
      ))}
      <Notice {...ACTIONS[action].caution} />
    </>
  );
}
