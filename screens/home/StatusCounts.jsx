import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { SiteStatusDot } from '../../components/display/Dot';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { formatNumber } from '../../helpers/formatNumbers';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** counts maps each site status to its number of sites. */
export function StatusCounts({ counts }) {
  const openSiteList = useOpenSiteList();
  return (
    <Row gap="sm" isWrapping>
      {Object.entries(SITE_STATUS_SYMBOLS).map(([status, { label }]) => (
        <Card key={status} onPress={() => openSiteList({ status })} style={styles.pill}>
          <SiteStatusDot status={status} />
          <AppText variant="captionStrong">
            {`${formatNumber(counts[status])} ${label.toLowerCase()}`}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACE.xs,
  },
});
