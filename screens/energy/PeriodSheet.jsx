import { MIN_REPORT_DATE } from '@mastwatch/functions/domain/schemas/energyReport';
import { addDays, getLocalDate } from '@mastwatch/functions/domain/time';
import { DatePickerSheet } from '../../components/sheets/DatePickerSheet';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { formatPeriodTitle, getPeriodRange, listPeriodRanges } from '../../helpers/energy/periods';
import { useOrganisation } from '../../hooks/useSession';
import { CustomRangeSheet } from './CustomRangeSheet';

/** Gateways can deliver days from before the organisation was created. */
const DAYS_BEFORE_CREATION = 365;

/** Chooses any range of unit, starting from range. */
export function PeriodSheet({ unit, range, today, onSelect, onClose }) {
  const { createdAt, timeZone } = useOrganisation();
  const selectDate = (date) => onSelect(getPeriodRange({ unit, date }, today));

  if (unit === 'custom') {
    return <CustomRangeSheet range={range} today={today} onSelect={onSelect} onClose={onClose} />;
  }
  if (unit === 'day') {
    return (
      <DatePickerSheet
        title="Choose a day"
        date={range.startDate}
        minDate={MIN_REPORT_DATE}
        maxDate={today}
        onSelect={selectDate}
        onClose={onClose}
      />
    );
  }

  const earliestDate = addDays(getLocalDate(createdAt, timeZone), -DAYS_BEFORE_CREATION);
  const options = listPeriodRanges(unit, { today, earliestDate }).map((option) => ({
    value: option.startDate,
    label: formatPeriodTitle(unit, option, today),
  }));
  return (
    <PickerSheet
      title={`Choose a ${unit}`}
      options={options}
      value={range.startDate}
      onSelect={selectDate}
      onClose={onClose}
    />
  );
}
