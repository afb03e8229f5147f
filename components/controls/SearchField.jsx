import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useColors } from '../../hooks/useColors';
import { TYPE } from '../../theme/tokens';
import { useControlFill } from './controlFill';

const HEIGHT = 48;

/** placeholder is also the field's accessible name. */
export function SearchField({ placeholder, value, onChange }) {
  return (
    <Searchbar
      placeholder={placeholder}
      accessibilityLabel={placeholder}
      clearAccessibilityLabel="Clear search"
      searchAccessibilityLabel="Search"
      placeholderTextColor={useColors().textMuted}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.4}
      style={[styles.bar, { backgroundColor: useControlFill() }]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: HEIGHT,
    marginLeft: -6,
  },
});
