import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { CheckRow } from '../../components/controls/ChoiceRows';
import { ErrorText } from '../../components/display/ErrorText';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { formatCount } from '../../helpers/formatNumbers';
import { listGroupOptions } from '../../helpers/groups';
import { useMoveSites } from '../../hooks/admin/useMoveSites';
import { useIsOffline } from '../../hooks/useConnection';
import { useGroups } from '../../hooks/useFleet';
import { SPACE } from '../../theme/tokens';
import { GroupNameSheet } from './groups/GroupNameSheet';

/** Moves siteIds to a group that the user chooses or creates, then calls onClose and onMoved. */
export function MoveSitesSheet({ siteIds, onMoved, onClose }) {
  const isOffline = useIsOffline();
  const options = listGroupOptions(useGroups());
  const [groupId, setGroupId] = useState(undefined);
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const target = options.find((option) => option.value === groupId);
  const sitesText = formatCount(siteIds.length, 'site');
  const move = useMoveSites(siteIds, {
    successMessage: `${sitesText} moved to ${target?.label}`,
    onSuccess: () => {
      onClose();
      onMoved();
    },
  });

  function closeUnlessRunning() {
    if (!move.isRunning) onClose();
  }

  if (isCreatingGroup) {
    return <GroupNameSheet onSaved={setGroupId} onClose={() => setIsCreatingGroup(false)} />;
  }
  return (
    <Sheet
      title="Move to a group"
      subtitle="Operators control the sites in their groups."
      isScrollable={false}
      onClose={closeUnlessRunning}
    >
      <ScrollView style={styles.options}>
        {options.map(({ value, label }) => (
          <CheckRow
            key={String(value)}
            role="radio"
            icon={value === null ? 'folder-off-outline' : 'folder-outline'}
            iconColor="textMuted"
            title={label}
            isChecked={value === groupId}
            onChange={() => setGroupId(value)}
          />
        ))}
        <ListRow
          icon="plus"
          title="New group"
          titleColor="accentText"
          hasChevron={false}
          isDisabled={isOffline || move.isRunning}
          onPress={() => setIsCreatingGroup(true)}
        />
      </ScrollView>
      <ErrorText message={move.errorMessage} />
      <Button
        label={`Move ${sitesText}`}
        isBusy={move.isRunning}
        isDisabled={isOffline || !target}
        onPress={() => move.run(groupId)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0, marginHorizontal: -SPACE.lg },
});
