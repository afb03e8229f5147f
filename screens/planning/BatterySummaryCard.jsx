import { countBy } from 'es-toolkit';
import { AppText } from '../../components/display/AppText';
import { Dot } from '../../components/display/Dot';
import { Ring } from '../../components/display/Ring';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { formatNumber } from '../../helpers/formatNumbers';
import { getHealthBand } from '../../helpers/planning/planRows';
import { useOrganisation } from '../../hooks/useSession';
import { HEALTH_BAND_SYMBOLS } from './healthBands';

export function BatterySummaryCard({ rows }) {
  const organisation = useOrganisation();
  const counts = countBy(rows, (row) => getHealthBand(row, organisation));
  const bands = Object.entries(HEALTH_BAND_SYMBOLS).map(([band, symbol]) => {
    const count = counts[band] ?? 0;
    return { ...symbol, count, percent: (100 * count) / Math.max(rows.length, 1) };
  });

  return (
    <Card>
      <Row gap="lg">
        <Ring size={104} thickness={11} segments={bands}>
          <AppText variant="valueSmall" maxFontSizeMultiplier={1.2}>
            {formatNumber(rows.length)}
          </AppText>
          <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
            {rows.length === 1 ? 'battery' : 'batteries'}
          </AppText>
        </Ring>
        <Column isFlexible gap="xs">
          {bands.map(({ label, color, count }) => (
            <Row key={label} accessible gap="sm">
              <Dot color={color} />
              <Column isFlexible>
                <AppText color="textMuted">{label}</AppText>
              </Column>
              <AppText variant="bodyStrong">{formatNumber(count)}</AppText>
            </Row>
          ))}
        </Column>
      </Row>
      <AppText variant="caption" color="textMuted">
        {`Low health is under ${organisation.lowSohPct}%. Backup is how long all of a site’s batteries would carry its load now.`}
      </AppText>
    </Card>
  );
}
