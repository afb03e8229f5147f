import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { AppText } from '../../components/display/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { ANY_VALUE } from '../../helpers/alarms/selectAlarms';
import { useAlarmFilterOptions } from '../../hooks/alarms/useAlarmFilterOptions';
import { useAlarmView } from '../../hooks/alarms/useAlarmView';

function ChipSection({ title, children }) {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="captionStrong" color="textMuted">
        {title}
      </AppText>
      <Row gap="sm" isWrapping style={styles.chips}>
        {children}
      </Row>
    </Column>
  );
}

/** Each choice applies at once to the list behind the sheet. */
export function AlarmFilterSheet({ onClose }) {
  const { filters, setFilter } = useAlarmView();
  const options = useAlarmFilterOptions();
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const groupOption = options.groupId.find(({ value }) => value === filters.groupId);

  const renderChips = (name) =>
    options[name].map(({ value, label }) => (
      <Chip
        key={value}
        label={label}
        isSelected={filters[name] === value}
        onPress={() => setFilter(name, value)}
      />
    ));

  if (isPickingGroup) {
    return (
      <PickerSheet
        title="Group"
        options={options.groupId}
        value={filters.groupId}
        onSelect={(groupId) => setFilter('groupId', groupId)}
        onClose={() => setIsPickingGroup(false)}
      />
    );
  }
  return (
    <Sheet title="Filter alarms" onClose={onClose}>
      <ChipSection title="Severity">{renderChips('severity')}</ChipSection>
      <ChipSection title="Group">
        <Chip
          hasMenu
          label={groupOption?.label ?? 'Choose a group'}
          isSelected={filters.groupId !== ANY_VALUE}
          onPress={() => setIsPickingGroup(true)}
        />
      </ChipSection>
      <ChipSection title="Type">{renderChips('type')}</ChipSection>
      <Button label="Show alarms" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
