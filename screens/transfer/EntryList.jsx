import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Column, Row } from '../../components/layout/Stack';
import { VirtualList } from '../../components/layout/VirtualList';
import { getExcerpt } from '../../helpers/csv/describeColumns';
import { describeEntry } from '../../helpers/csv/describeEntry';
import { formatRefusedRowsCsv } from '../../helpers/csv/importExports';
import { getCellText } from '../../helpers/csv/parseTable';
import { formatNumber } from '../../helpers/formatNumbers';
import { joinDetails } from '../../helpers/text';
import { useColors } from '../../hooks/useColors';
import { useGroups } from '../../hooks/useFleet';
import { useShareCsv } from '../../hooks/useShareCsv';
import { RADIUS, SPACE } from '../../theme/tokens';
import { OUTCOME_SYMBOLS } from './outcomes';

function OutcomeTab({ outcome, count, isSelected, onPress }) {
  const colors = useColors();
  const { label, color } = OUTCOME_SYMBOLS[outcome];
  const borderColor = isSelected ? colors.accentText : colors.surface;
  return (
    <Touchable
      role="tab"
      aria-label={`${label}: ${formatNumber(count)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, { backgroundColor: colors.surface, borderColor }]}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="value" color={color}>
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

function describeRefusal({ row, reason }, { fields, columnIndexes }) {
  const keyTexts = fields
    .filter((field) => field.isRequired)
    .map((field) => getExcerpt(getCellText(row, columnIndexes[field.key])));
  return { title: joinDetails(`Line ${row.lineNumber}`, ...keyTexts), details: [reason] };
}

function EntryRow({ entry, draft }) {
  const groups = useGroups();
  const { icon, color } = OUTCOME_SYMBOLS[entry.outcome];
  const { title, details } =
    entry.outcome === 'refused'
      ? describeRefusal(entry, draft)
      : describeEntry(entry, { kind: draft.kind, groups });
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} size={32} isRound />}
      title={title}
      subtitle={details.join('\n')}
    />
  );
}

/** Counts an import's rows by outcome, and lists those of the chosen outcome below children. */
export function EntryList({ draft, entriesByOutcome, initialOutcome, children }) {
  const [chosenOutcome, setChosenOutcome] = useState(initialOutcome);
  const outcomes = Object.keys(OUTCOME_SYMBOLS).filter((name) => entriesByOutcome[name].length > 0);
  const outcome = outcomes.includes(chosenOutcome) ? chosenOutcome : outcomes[0];
  const share = useShareCsv(() => ({
    name: `refused-${draft.kind}`,
    text: formatRefusedRowsCsv(draft.table, entriesByOutcome.refused),
  }));
  const shareAction = {
    label: 'Share to fix',
    icon: 'tray-arrow-up',
    isBusy: share.isRunning,
    onPress: share.run,
  };

  const header = (
    <Column style={styles.header}>
      {children}
      <Row role="tablist" gap="sm" isWrapping>
        {outcomes.map((name) => (
          <OutcomeTab
            key={name}
            outcome={name}
            count={entriesByOutcome[name].length}
            isSelected={name === outcome}
            onPress={() => setChosenOutcome(name)}
          />
        ))}
      </Row>
      <SectionTitle
        title={`${OUTCOME_SYMBOLS[outcome].label} rows`}
        action={outcome === 'refused' ? shareAction : null}
      />
    </Column>
  );

  return (
    <VirtualList
      isCard
      data={entriesByOutcome[outcome]}
      keyExtractor={(entry) => String(entry.row.lineNumber)}
      renderItem={({ item }) => <EntryRow entry={item} draft={draft} />}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  tab: { flexGrow: 1, padding: 10, borderWidth: 2, borderRadius: RADIUS.field },
});
