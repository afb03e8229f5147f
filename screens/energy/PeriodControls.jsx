import { getNextRange, getPreviousRange } from '@mastwatch/functions/domain/energy/dateRanges';
import { MIN_REPORT_DATE } from '@mastwatch/functions/domain/schemas/energyReport';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/layout/Stack';
import { createPeriod, formatPeriodTitle } from '../../helpers/energy/periods';
import { useToday } from '../../hooks/useClock';
import { SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { PeriodSheet } from './PeriodSheet';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
];

function StepButton({ icon, label, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.target}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

/** Chooses the unit of selection, steps through its periods, and jumps to one from the title. */
export function PeriodControls({ selection: { unit, range }, unitControlKind, onChange }) {
  const today = useToday();
  const [sheetUnit, setSheetUnit] = useState(null);
  const title = formatPeriodTitle(unit, range, today);
  const previousRange = getPreviousRange(range);

  function changeUnit(nextUnit) {
    if (nextUnit === 'custom') setSheetUnit(nextUnit);
    else onChange(createPeriod(nextUnit, range, today));
  }

  return (
    <>
      <SegmentedControl
        kind={unitControlKind}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={changeUnit}
      />
      <Row justify="space-between" gap="xs" style={styles.stepper}>
        <StepButton
          icon="chevron-left"
          label="Previous period"
          isDisabled={previousRange.startDate < MIN_REPORT_DATE}
          onPress={() => onChange(createPeriod(unit, previousRange, today))}
        />
        <Touchable
          aria-label={`Period: ${title}`}
          onPress={() => setSheetUnit(unit)}
          style={[styles.target, styles.shrinkable]}
        >
          <AppText variant="button" align="center" style={styles.shrinkable}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
        <StepButton
          icon="chevron-right"
          label="Next period"
          isDisabled={range.endDate >= today}
          onPress={() => onChange(createPeriod(unit, getNextRange(range), today))}
        />
      </Row>
      {sheetUnit ? (
        <PeriodSheet
          unit={sheetUnit}
          range={range}
          today={today}
          onSelect={(nextRange) => onChange(createPeriod(sheetUnit, nextRange, today))}
          onClose={() => setSheetUnit(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -SPACE.sm },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  shrinkable: { flexShrink: 1 },
});
