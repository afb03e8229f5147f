import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { SitePickerSheet } from '../../components/sheets/SitePickerSheet';
import { ALL_SITES_SCOPE } from '../../helpers/energy/scopes';
import { listGroupOptions } from '../../helpers/groups';
import { useGroups } from '../../hooks/useFleet';
import { SITE_ICON } from '../../theme/symbols';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';

/** Leaves the rest of the header to the title and the export button. */
const MAX_WIDTH_SHARE = 0.38;

const TYPE_OPTIONS = [
  { value: 'all', label: 'All sites', icon: 'earth' },
  { value: 'group', label: 'One group', icon: 'folder-outline' },
  { value: 'site', label: 'One site', icon: SITE_ICON },
];

/** Shows the scope of selection, and chooses another: first its type, then its group or site. */
export function ScopeChip({ selection: { scope, scopeName }, onChange }) {
  const groups = useGroups();
  const maxWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * MAX_WIDTH_SHARE;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function selectType(type) {
    if (type === 'all') onChange(ALL_SITES_SCOPE);
    else setOpenSheet(type);
  }

  const groupOptions = listGroupOptions(groups);
  const idSheetProps = {
    value: scope.type === openSheet ? scope.id : undefined,
    onSelect: (id) => onChange({ type: openSheet, id }),
    onClose: closeSheet,
  };

  return (
    <>
      <Chip
        hasMenu
        label={scopeName}
        aria-label={`Showing: ${scopeName}`}
        onPress={() => setOpenSheet('type')}
        style={{ maxWidth }}
      />
      {openSheet === 'type' ? (
        <OptionSheet
          title="Show energy for"
          options={TYPE_OPTIONS}
          value={scope.type}
          onSelect={selectType}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'group' ? (
        <PickerSheet {...idSheetProps} title="Choose a group" options={groupOptions} />
      ) : null}
      {openSheet === 'site' ? <SitePickerSheet {...idSheetProps} /> : null}
    </>
  );
}
