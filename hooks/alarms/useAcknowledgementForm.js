import {
  acknowledgementSchema,
  MAX_ALARMS_PER_CALL,
} from '@mastwatch/functions/domain/schemas/alarm';
import { chunk } from 'es-toolkit';
import { formatCount } from '../../helpers/formatNumbers';
import { useCallable } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useShowToast } from '../useToast';

function describeResult(acknowledgedCount) {
  if (acknowledgedCount === 0) return 'Already acknowledged';
  if (acknowledgedCount === 1) return 'Alarm acknowledged';
  return `${formatCount(acknowledgedCount, 'alarm')} acknowledged`;
}

/** Returns a form that acknowledges alarms with one note. */
export function useAcknowledgementForm(alarms, onAcknowledged) {
  const acknowledgeAlarms = useCallable('acknowledgeAlarms');
  const showToast = useShowToast();

  async function submitNote({ note }) {
    let acknowledgedCount = 0;
    for (const alarmIds of chunk(
      alarms.map(({ id }) => id),
      MAX_ALARMS_PER_CALL,
    )) {
      const result = await acknowledgeAlarms({ alarmIds, note });
      acknowledgedCount += result.acknowledgedCount;
    }
    return acknowledgedCount;
  }

  return useAppForm({
    schema: acknowledgementSchema,
    defaultValues: { note: '' },
    onSubmit: submitNote,
    onSuccess: (acknowledgedCount) => {
      showToast(describeResult(acknowledgedCount));
      onAcknowledged();
    },
  });
}
