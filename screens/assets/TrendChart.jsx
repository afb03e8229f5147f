import { getAlarmThreshold } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { POINTS } from '@mastwatch/functions/domain/points';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { AppText } from '../../components/display/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { formatReading } from '../../helpers/assets/formatReadings';
import { countColumns, getColumnSample, summarizeTrend } from '../../helpers/assets/trend';
import { getTrendAxis } from '../../helpers/assets/trendDrawing';
import { listTimeLabels } from '../../helpers/assets/trendRanges';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { useOrganisation } from '../../hooks/useSession';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';
import { TYPE } from '../../theme/tokens';
import { SampleMarker, ThresholdLine, TrendLine } from './TrendPlot';

const PLOT_HEIGHT = 128;

/** Draws trend, which has samples, below its summary or the touched value. */
export function TrendChart({ asset, point, trend }) {
  const organisation = useOrganisation();
  const [columnIndex, setColumnIndex] = useState(null);
  const { timeZone } = organisation;
  const definition = POINTS[asset.type][point];
  const { color } = ASSET_TYPE_SYMBOLS[asset.type];
  const isEnumeration = definition.kind === 'enumeration';

  const { threshold, axis, timeLabels, summary } = useMemo(() => {
    const alarmThreshold = getAlarmThreshold({ asset, point, organisation });
    return {
      threshold: alarmThreshold,
      axis: getTrendAxis(trend.samples, definition, alarmThreshold?.value),
      timeLabels: listTimeLabels(trend.range, trend.endMs, organisation.timeZone),
      summary: summarizeTrend(trend, definition),
    };
  }, [asset, point, organisation, definition, trend]);

  const sample = columnIndex === null ? null : getColumnSample(trend, columnIndex);
  const selection = sample && {
    value: sample.value === null ? 'No reading' : formatReading(definition, sample),
    time: formatDayAndTime(sample.ts ?? sample.timeMs, { nowMs: trend.endMs, timeZone }),
  };

  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.readout}>
        {selection ? <AppText variant="bodyStrong">{selection.value}</AppText> : null}
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {selection?.time ?? summary}
        </AppText>
      </Row>
      <ChartFrame
        axis={axis}
        formatTick={isEnumeration ? (state) => definition.stateLabels[state] : undefined}
        xLabels={timeLabels}
        height={PLOT_HEIGHT}
        itemCount={countColumns(trend)}
        selectedIndex={columnIndex}
        onSelect={setColumnIndex}
        summary={`${definition.label} over ${trend.range.label}. ${summary}`}
        selectionText={selection ? `${selection.value}, ${selection.time}` : undefined}
      >
        {({ width, height, getY }) => (
          <>
            <TrendLine
              trend={trend}
              axis={axis}
              width={width}
              height={height}
              color={color}
              isStepped={isEnumeration}
            />
            {threshold ? (
              <ThresholdLine
                type={threshold.type}
                y={getY(threshold.value)}
                width={width}
                height={height}
              />
            ) : null}
            <SampleMarker
              trend={trend}
              sample={sample ?? trend.samples.at(-1)}
              hasCursor={sample !== null}
              plot={{ width, height, getY }}
              color={color}
            />
          </>
        )}
      </ChartFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: TYPE.bodyStrong.lineHeight },
  caption: { flexShrink: 1 },
});
