import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSearchMatcher, normalizeSearchText } from '../../helpers/text';
import { SPACE } from '../../theme/tokens';
import { CheckRow } from '../controls/ChoiceRows';
import { SearchField } from '../controls/SearchField';
import { AppText } from '../display/AppText';
import { Sheet } from './Sheet';
import { isLongList, LONG_LIST_STYLE, SheetList } from './SheetList';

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
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <SheetList
      key={options.length}
      items={options}
      getKey={(option) => String(option.value)}
      renderRow={renderOption}
      isLong={isLong}
      initialScrollIndex={Math.max(selectedIndex - 2, 0)}
    />
  );
}

/**
 * The query lives inside the sheet. The sheet's portal passes props on one render late, and a native
 * input whose value lags is reset to it, which moves the cursor and drops letters.
 */
function SearchableOptions({ options, searchPlaceholder, Chooser, ...chooserProps }) {
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    if (!query) return options;
    const isMatch = createSearchMatcher(query);
    return options.filter(({ label, description = '', searchText }) =>
      isMatch(searchText ?? normalizeSearchText(`${label} ${description}`)),
    );
  }, [options, query]);

  return (
    <>
      {searchPlaceholder ? (
        <SearchField placeholder={searchPlaceholder} value={query} onChange={setQuery} />
      ) : null}
      {matchingOptions.length > 0 ? (
        <Chooser {...chooserProps} options={matchingOptions} />
      ) : (
        <View style={[styles.noOptions, chooserProps.isLong && LONG_LIST_STYLE]}>
          <AppText color="textMuted" align="center">
            {query ? `Nothing matches “${query}”.` : 'There is nothing to choose yet.'}
          </AppText>
        </View>
      )}
    </>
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
  const isLong = Boolean(searchPlaceholder) || isLongList(options);

  function selectAndClose(selectedValue) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps} isScrollable={!isLong}>
      <SearchableOptions
        options={options}
        value={value}
        onSelect={selectAndClose}
        isLong={isLong}
        searchPlaceholder={searchPlaceholder}
        Chooser={Chooser}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noOptions: { padding: SPACE.xl },
});
