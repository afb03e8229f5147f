import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Stack';
import { useIsOffline } from '../../hooks/useConnection';
import { MoveSitesSheet } from '../admin/MoveSitesSheet';

/** "Select all" adds the listed sites, so a selection can be built from several searches. */
export function SiteSelectionFooter({ listedSites, selectedSiteIds, selection }) {
  const isOffline = useIsOffline();
  const [isMoving, setIsMoving] = useState(false);
  const isEverySiteSelected = listedSites.every((site) => selection.selectedIds.has(site.id));
  const selectAll = () =>
    selection.selectIds([...selectedSiteIds, ...listedSites.map((site) => site.id)]);

  return (
    <Row gap="sm" isWrapping>
      <Button
        isSmall
        kind="secondary"
        label={isEverySiteSelected ? 'Select none' : 'Select all'}
        onPress={isEverySiteSelected ? () => selection.selectIds([]) : selectAll}
        style={styles.button}
      />
      <Button
        isSmall
        label="Move to group"
        isDisabled={isOffline || selectedSiteIds.length === 0}
        onPress={() => setIsMoving(true)}
        style={styles.button}
      />
      {isMoving ? (
        <MoveSitesSheet
          siteIds={selectedSiteIds}
          onMoved={selection.endSelection}
          onClose={() => setIsMoving(false)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
