import {
  MAX_REPORT_DAYS,
  MIN_REPORT_DATE,
  reportRangeSchema,
} from '@mastwatch/functions/domain/schemas/energyReport';
import { Button } from '../../components/controls/Button';
import { DateField } from '../../components/fields/DateField';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppForm } from '../../hooks/useAppForm';

export function CustomRangeSheet({ range, today, onSelect, onClose }) {
  const form = useAppForm({
    schema: reportRangeSchema,
    defaultValues: { ...range, endDate: range.endDate > today ? today : range.endDate },
    onSubmit: onSelect,
    onSuccess: onClose,
  });
  const fieldProps = { form, minDate: MIN_REPORT_DATE, maxDate: today };
  return (
    <Sheet title="Custom dates" subtitle={`Up to ${MAX_REPORT_DAYS} days`} onClose={onClose}>
      <DateField {...fieldProps} name="startDate" label="First day" />
      <DateField {...fieldProps} name="endDate" label="Last day" />
      <Button label="Show figures" onPress={form.submit} />
    </Sheet>
  );
}
