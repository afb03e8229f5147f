import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { clamp, range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Column, Row } from '../../../components/layout/Stack';
import { useColors } from '../../../hooks/useColors';
import { ASSET_TYPE_SYMBOLS } from '../../../theme/symbols';
import { RADIUS, SPACE } from '../../../theme/tokens';

/** The window width that a column needs for "Generator" at the normal text size. */
const MIN_COLUMN_WIDTH = 88;

/** Splits the asset types into rows of nearly equal length, each at most maxColumnCount. */
function listTypeRows(maxColumnCount) {
  const types = Object.keys(ASSET_TYPES);
  const rowCount = Math.ceil(types.length / maxColumnCount);
  const getStartIndex = (rowIndex) => Math.ceil((rowIndex * types.length) / rowCount);
  return range(rowCount).map((rowIndex) =>
    types.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}

function TypeTile({ type, isSelected, onPress }) {
  const colors = useColors();
  const { icon, color } = ASSET_TYPE_SYMBOLS[type];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
    >
      <Icon name={icon} size={24} color={isSelected ? 'onAccent' : color} />
      <AppText variant="caption" color={isSelected ? 'onAccent' : 'text'} align="center">
        {ASSET_TYPES[type].label}
      </AppText>
    </Touchable>
  );
}

export function TypeGrid({ selectedType, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / fontScale / MIN_COLUMN_WIDTH), 1, 4);
  return (
    <Column role="radiogroup" gap="sm">
      {listTypeRows(columnCount).map((types) => (
        <Row key={types[0]} gap="sm" align="stretch">
          {types.map((type) => (
            <TypeTile
              key={type}
              type={type}
              isSelected={type === selectedType}
              onPress={() => onSelect(type)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
  },
});
