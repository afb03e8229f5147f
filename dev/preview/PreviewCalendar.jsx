import { DATE_FORMAT } from '@mastwatch/functions/domain/time';
import { range } from 'es-toolkit';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/controls/RoundButton';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { formatDate } from '../../helpers/formatTimes';
import { useColors } from '../../hooks/useColors';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** Stands in for the system's inline calendar. */
export function PreviewCalendar({ date, minDate, maxDate, onChange }) {
  const colors = useColors();
  const [monthStart, setMonthStart] = useState(() => moment.utc(date).startOf('month'));
  const shiftMonth = (monthCount) => setMonthStart(monthStart.clone().add(monthCount, 'months'));
  const dates = range(monthStart.daysInMonth()).map((index) =>
    monthStart.clone().add(index, 'days').format(DATE_FORMAT),
  );

  return (
    <Column>
      <Row justify="space-between">
        <RoundButton icon="chevron-left" label="Earlier month" onPress={() => shiftMonth(-1)} />
        <AppText variant="heading">{monthStart.format('MMMM YYYY')}</AppText>
        <RoundButton icon="chevron-right" label="Later month" onPress={() => shiftMonth(1)} />
      </Row>
      <View style={styles.grid}>
        {range(monthStart.isoWeekday() - 1).map((index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((cellDate, index) => (
          <Touchable
            key={cellDate}
            aria-label={formatDate(cellDate)}
            isDisabled={cellDate < minDate || cellDate > maxDate}
            onPress={() => onChange(cellDate)}
            style={[styles.cell, cellDate === date && { backgroundColor: colors.accent }]}
          >
            <AppText color={cellDate === date ? 'onAccent' : 'text'}>{index + 1}</AppText>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / 7}%`,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
