import { getPointDefinition, POINTS } from '@mastwatch/functions/domain/points';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { QueryState } from '../../components/states/QueryState';
import { getMainPoint } from '../../helpers/assets/assetOverview';
import { TREND_RANGES } from '../../helpers/assets/trendRanges';
import { useTrend } from '../../hooks/assets/useTrend';
import { SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { TrendChart } from './TrendChart';

const BODY_HEIGHT = 189;

function listOptions(rowsByName) {
  return Object.entries(rowsByName).map(([value, { label }]) => ({ value, label }));
}

function EmptyTrend({ range }) {
  return (
    <Column gap="sm" align="center" style={styles.empty}>
      <Icon name="chart-timeline-variant" color="textMuted" size={28} />
      <AppText color="textMuted" align="center">
        {`No readings in the last ${range.label}`}
      </AppText>
    </Column>
  );
}

/** The trend of one of asset's points, with menus for the point and the range. */
export function TrendCard({ asset, plant, initialPoint }) {
  const [chosenPoint, setChosenPoint] = useState(initialPoint);
  const [rangeName, setRangeName] = useState('day');
  const [openMenu, setOpenMenu] = useState(null);
  const point = getPointDefinition(asset.type, chosenPoint) ? chosenPoint : getMainPoint(asset);
  const { label } = POINTS[asset.type][point];
  const range = TREND_RANGES[rangeName];
  const query = useTrend({ asset, point, range, latestReading: plant.points[asset.id]?.[point] });
  const menus = {
    point: {
      title: 'Trend',
      options: listOptions(POINTS[asset.type]),
      value: point,
      onSelect: setChosenPoint,
    },
    range: {
      title: 'Period',
      options: listOptions(TREND_RANGES),
      value: rangeName,
      onSelect: setRangeName,
    },
  };

  return (
    <Card gap="xxs" style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Touchable
          aria-label={`Trend: ${label}`}
          onPress={() => setOpenMenu('point')}
          style={styles.pointButton}
        >
          <AppText variant="heading" style={styles.pointLabel}>
            {label}
          </AppText>
          <Icon name="chevron-down" color="accentText" />
        </Touchable>
        <Chip
          hasMenu
          fill="surfaceRaised"
          label={range.label}
          aria-label={`Period: ${range.label}`}
          onPress={() => setOpenMenu('range')}
        />
      </Row>
      <QueryState query={query} skeletonHeights={[BODY_HEIGHT]}>
        {(trend) =>
          trend.samples.length > 0 ? (
            <TrendChart key={`${point}/${rangeName}`} asset={asset} point={point} trend={trend} />
          ) : (
            <EmptyTrend range={range} />
          )
        }
      </QueryState>
      {openMenu ? <OptionSheet {...menus[openMenu]} onClose={() => setOpenMenu(null)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  pointButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  pointLabel: { flexShrink: 1 },
  empty: { minHeight: BODY_HEIGHT, justifyContent: 'center' },
});
