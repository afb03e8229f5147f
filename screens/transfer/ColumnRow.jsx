import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { ListRow } from '../../components/layout/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { getColumnLabel, getColumnSample } from '../../helpers/csv/describeColumns';

function ColumnSheet({ field, table, columnIndex, onSelect, onClose }) {
  const options = table.headers.map((_, index) => ({
    value: index,
    label: getColumnLabel(table, index),
    description: getColumnSample(table, index),
  }));
  return (
    <OptionSheet
      title={field.label}
      subtitle="Which column holds it?"
      options={field.isRequired ? options : [{ value: null, label: 'Leave it out' }, ...options]}
      value={columnIndex}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** Shows the column that field is read from, with its first values, and lets the user change it. */
export function ColumnRow({ field, draft }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { table } = draft;
  const columnIndex = draft.columnIndexes[field.key] ?? null;
  const unmatched = field.isRequired
    ? { label: 'Choose', color: 'critical' }
    : { label: 'Left out', color: 'textMuted' };
  const column =
    columnIndex === null
      ? { ...unmatched, description: field.isRequired ? 'Required' : field.defaultText }
      : {
          label: getColumnLabel(table, columnIndex),
          color: 'accentText',
          description: getColumnSample(table, columnIndex),
        };

  return (
    <>
      <ListRow
        hasChevron
        aria-label={`${field.label}: ${column.label}`}
        title={field.label}
        subtitle={column.description}
        trailing={
          <AppText color={column.color} align="right" numberOfLines={2} style={styles.columnLabel}>
            {column.label}
          </AppText>
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing ? (
        <ColumnSheet
          field={field}
          table={table}
          columnIndex={columnIndex}
          onSelect={(index) => draft.setColumn(field, index)}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  columnLabel: { maxWidth: '40%' },
});
