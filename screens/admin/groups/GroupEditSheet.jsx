import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { useState } from 'react';
import { formatCount } from '../../../helpers/formatNumbers';
import { useGroups } from '../../../hooks/useFleet';
import { DeleteButton } from '../DeleteButton';
import { DeletionSheet } from '../DeletionSheet';
import { GroupNameSheet } from './GroupNameSheet';

/** Renames or deletes group, which is the copy from when the sheet opened. */
export function GroupEditSheet({ group, siteCount, onClose }) {
  const latestGroup = useGroups().find(({ id }) => id === group.id) ?? group;
  const [isDeleting, setIsDeleting] = useState(false);

  if (!isDeleting) {
    return (
      <GroupNameSheet group={latestGroup} onClose={onClose}>
        <DeleteButton label="Delete group" onPress={() => setIsDeleting(true)} />
      </GroupNameSheet>
    );
  }
  return (
    <DeletionSheet
      name={latestGroup.name}
      functionName="deleteGroup"
      data={{ groupId: group.id }}
      deletedText="The group, and the control it gives its Operators. An Operator with no other group will control no sites."
      keptText={
        siteCount > 0
          ? `Its ${formatCount(siteCount, 'site')}, which will move to “${UNGROUPED_NAME}”.`
          : 'Every site. This group has none.'
      }
      onClose={onClose}
    />
  );
}
