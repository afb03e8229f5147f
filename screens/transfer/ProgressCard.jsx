import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Ring } from '../../components/display/Ring';
import { Card } from '../../components/layout/Card';
import { formatNumber } from '../../helpers/formatNumbers';
import { SPACE } from '../../theme/tokens';

export function ProgressCard({ title, message, doneCount, totalCount }) {
  const percent = Math.floor((100 * doneCount) / totalCount);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={`${title}. ${message}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <Ring size={168} thickness={12} segments={[{ percent, color: 'accent' }]}>
        <AppText variant="value">{`${percent}%`}</AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {`${formatNumber(doneCount)} of ${formatNumber(totalCount)}`}
        </AppText>
      </Ring>
      <AppText variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xxl },
});
