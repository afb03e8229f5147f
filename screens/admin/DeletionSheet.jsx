import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { Column, Row } from '../../components/layout/Stack';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useCallable } from '../../hooks/useAction';
import { SPACE } from '../../theme/tokens';

/** A deletion also updates every record that refers to the deleted one. */
const CALL_OPTIONS = { timeoutMs: MINUTE_MS };

function Consequence({ icon, color, title, message }) {
  return (
    <Row accessible align="flex-start">
      <IconTile icon={icon} color={color} />
      <Column gap="xxs" isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

/** Says what a deletion removes and what it keeps, then calls functionName with data. */
export function DeletionSheet({ name, functionName, data, deletedText, keptText, ...sheetProps }) {
  const deleteRecord = useCallable(functionName, CALL_OPTIONS);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Delete ${name}?`}
      subtitle="This can’t be undone."
      confirmLabel="Delete for good"
      isDestructive
      successMessage={`${name} deleted`}
      onConfirm={() => deleteRecord(data)}
    >
      <Column gap="lg" style={styles.consequences}>
        <Consequence
          icon="delete-outline"
          color="critical"
          title="What goes"
          message={deletedText}
        />
        <Consequence icon="archive-outline" color="online" title="What stays" message={keptText} />
      </Column>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  consequences: { paddingBottom: SPACE.sm },
});
