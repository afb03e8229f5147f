import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../components/controls/RoundButton';
import { AppText } from '../../../components/display/AppText';
import { SiteStatusDot } from '../../../components/display/Dot';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Stack';
import { formatCount, formatNumber } from '../../../helpers/formatNumbers';
import { useColors } from '../../../hooks/useColors';
import { useIsOffline } from '../../../hooks/useConnection';
import { SITE_STATUS_SYMBOLS } from '../../../theme/symbols';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../../theme/tokens';

function listStatusParts(statusCounts) {
  return Object.entries(SITE_STATUS_SYMBOLS)
    .map(([status, { label, color }]) => {
      const count = statusCounts[status];
      return { status, color, count, text: `${formatNumber(count)} ${label.toLowerCase()}` };
    })
    .filter(({ count }) => count > 0);
}

function StatusSummary({ parts }) {
  const colors = useColors();
  return (
    <>
      <Row gap="xxs">
        {parts.map(({ status, color, count }) => (
          <View
            key={status}
            style={[styles.segment, { flexGrow: count, backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
      <Row isWrapping style={styles.legend}>
        {parts.map(({ status, text }) => (
          <Row key={status} gap="sm">
            <SiteStatusDot status={status} />
            <AppText variant="caption">{text}</AppText>
          </Row>
        ))}
      </Row>
    </>
  );
}

/** The edit button lies over the card, because a screen reader skips a button inside a button. */
export function GroupCard({ summary, onOpen, onEdit }) {
  const isOffline = useIsOffline();
  const { name, siteCount, statusCounts } = summary;
  const parts = listStatusParts(statusCounts);
  const countText = siteCount > 0 ? formatCount(siteCount, 'site') : 'No sites yet';

  return (
    <View style={styles.item}>
      <Card
        aria-label={[name, countText, ...parts.map(({ text }) => text)].join(', ')}
        onPress={onOpen}
      >
        <Row>
          <Column gap="xxs" isFlexible>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {countText}
            </AppText>
          </Column>
          <View style={styles.trailing}>
            {onEdit ? null : <Icon name="chevron-right" color="textMuted" />}
          </View>
        </Row>
        {siteCount > 0 ? <StatusSummary parts={parts} /> : null}
      </Card>
      {onEdit ? (
        <View style={styles.editButton}>
          <RoundButton
            icon="pencil-outline"
            label={`Edit ${name}`}
            isDisabled={isOffline}
            onPress={onEdit}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.md },
  trailing: { width: TOUCH_TARGET_SIZE, alignItems: 'flex-end' },
  editButton: { position: 'absolute', top: SPACE.lg, right: SPACE.lg },
  segment: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
  legend: { columnGap: SPACE.lg, rowGap: SPACE.xs },
});
