import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { PagedRows } from '../../components/layout/PagedRows';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Column, Row } from '../../components/layout/Stack';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useDeleteNote, useSiteNotes } from '../../hooks/sites/useSiteNotes';
import { useClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useConnection';
import { useCanOperate, useMember } from '../../hooks/useSession';
import { SPACE } from '../../theme/tokens';
import { NoteSheet } from './NoteSheet';

const NO_NOTES = {
  icon: 'note-text-outline',
  title: 'No notes yet',
  subtitle: 'Access details, visit reports and handovers from the team appear here.',
};

function NoteRow({ note, isEditable, onEdit, onDelete }) {
  const clock = useClock(MINUTE_MS);
  const isOffline = useIsOffline();
  const isEdited = note.updatedAt > note.createdAt;
  return (
    <Column gap="xs" style={styles.row}>
      <AppText selectable>{note.text}</AppText>
      <AppText variant="caption" color="textMuted">
        {joinDetails(
          note.authorName,
          note.isPending ? 'Not sent yet' : formatDayAndTime(note.createdAt, clock),
          isEdited && 'Edited',
        )}
      </AppText>
      {isEditable ? (
        <Row gap="xl" style={styles.actions}>
          <TextButton label="Edit" icon="pencil-outline" isDisabled={isOffline} onPress={onEdit} />
          <TextButton
            label="Delete"
            icon="delete-outline"
            color="textMuted"
            isDisabled={isOffline}
            onPress={onDelete}
          />
        </Row>
      ) : null}
    </Column>
  );
}

export function SiteNotes({ site }) {
  const member = useMember();
  const canOperate = useCanOperate(site);
  const isOffline = useIsOffline();
  const query = useSiteNotes(site.id);
  const deleteNote = useDeleteNote();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const addAction = canOperate && {
    label: 'Add note',
    icon: 'plus',
    isDisabled: isOffline,
    onPress: () => setSheet({ kind: 'form' }),
  };

  return (
    <>
      <SectionTitle title="Notes" action={addAction} />
      <PagedRows
        query={query}
        empty={NO_NOTES}
        renderRow={(note) => (
          <NoteRow
            key={note.id}
            note={note}
            isEditable={canOperate && note.authorId === member.id}
            onEdit={() => setSheet({ kind: 'form', note })}
            onDelete={() => setSheet({ kind: 'deletion', note })}
          />
        )}
      />
      {sheet?.kind === 'form' ? (
        <NoteSheet site={site} note={sheet.note} onClose={closeSheet} />
      ) : null}
      {sheet?.kind === 'deletion' ? (
        <ConfirmSheet
          isDestructive
          title="Delete this note?"
          message="It will be removed for everyone."
          confirmLabel="Delete note"
          successMessage="Note deleted"
          onConfirm={() => deleteNote(sheet.note)}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.lg },
  actions: { marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
