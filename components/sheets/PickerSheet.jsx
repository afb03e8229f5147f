import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { FONTS } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { OptionSheet } from './OptionSheet';

function OptionWheel({ options, value, onSelect }) {
  const colors = useColors();
  const [draftValue, setDraftValue] = useState(value);
  const selectedIndex = Math.max(
    options.findIndex((option) => option.value === draftValue),
    0,
  );
  return (
    <>
      <Picker
        testID="picker-wheel"
        selectedValue={selectedIndex}
        onValueChange={(index) => setDraftValue(options[index].value)}
        style={styles.wheel}
        itemStyle={{ color: colors.text, fontFamily: FONTS.medium, fontSize: 18 }}
      >
        {options.map((option, index) => (
          <Picker.Item key={String(option.value)} label={option.label} value={index} />
        ))}
      </Picker>
      <Button label="Done" onPress={() => onSelect(options[selectedIndex].value)} />
    </>
  );
}

/**
 * An OptionSheet with the system's picker wheel on iOS. Android's picker is a second pop-up on top
 * of the sheet, so there the options are listed in the sheet itself.
 */
export function PickerSheet(props) {
  return <OptionSheet {...props} Chooser={Platform.OS === 'ios' ? OptionWheel : undefined} />;
}

const styles = StyleSheet.create({
  // Above the keyboard the wheel loses its outer rows, so that Done stays visible.
  wheel: { flexShrink: 1, justifyContent: 'center', overflow: 'hidden' },
});
