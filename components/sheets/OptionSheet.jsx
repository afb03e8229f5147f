import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSearchMatcher, normalizeSearchText } from '../../helpers/text';
import { SPACE } from '../../theme/tokens';
import { CheckRow } from '../controls/ChoiceRows';
import { SearchField } from '../controls/SearchField';
import { AppText } from '../display/AppText';
import { Sheet } from './Sheet';

const MAX_UNVIRTUALIZED_COUNT = 12;

function OptionRows({ options, value, onSelect, isLong }) {
  const renderOption = ({ value: optionValue, label, description, icon, color }) => (
    <CheckRow
      role="radio"
      icon={icon}
      iconColor={color}
      title={label}
      subtitle={description}
      isChecked={optionValue === value}
      onChange={() => onSelect(optionValue)}
    />
  );
  const getKey = (option) => String(option.value);

  if (!isLong) {
    return (
      <View style={styles.rows}>
        {options.map((option) => (
          <View key={getKey(option)}>{renderOption(option)}</View>
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.rows, styles.longList]}>
      <FlashList
        key={options.length}
        data={options}
        keyExtractor={getKey}
        renderItem={({ item }) => renderOption(item)}
        initialScrollIndex={Math.max(options.findIndex((option) => option.value === value) - 2, 0)}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

/**
 * Chooses one of options, [{value, label, description?, icon?, color?, searchText?}], and closes.
 * searchPlaceholder adds a search field. Chooser draws the options that match.
 */
export function OptionSheet({
  options,
  value,
  onSelect,
  searchPlaceholder,
  Chooser = OptionRows,
  ...sheetProps
}) {
  const [query, setQuery] = useState('');
  const isLong = Boolean(searchPlaceholder) || options.length > MAX_UNVIRTUALIZED_COUNT;
  const matchingOptions = useMemo(() => {
    if (!query) return options;
    const isMatch = createSearchMatcher(query);
    return options.filter(({ label, description = '', searchText }) =>
      isMatch(searchText ?? normalizeSearchText(`${label} ${description}`)),
    );
  }, [options, query]);

  function selectAndClose(selectedValue) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps} isScrollable={!isLong}>
      {searchPlaceholder ? (
        <SearchField placeholder={searchPlaceholder} value={query} onChange={setQuery} />
      ) : null}
      {matchingOptions.length > 0 ? (
        <Chooser
          options={matchingOptions}
          value={value}
          onSelect={selectAndClose}
          isLong={isLong}
        />
      ) : (
        <View style={[styles.noOptions, isLong && styles.longList]}>
          <AppText color="textMuted" align="center">
            {query ? `Nothing matches “${query}”.` : 'There is nothing to choose yet.'}
          </AppText>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.lg },
  longList: { height: 380, flexShrink: 1 },
  noOptions: { padding: SPACE.xl },
});
