import { ActivityIndicator } from 'react-native-paper';
import { Icon } from '../../components/display/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { useShareCsv } from '../../hooks/useShareCsv';

/** A ListRow that leads to the share sheet. */
export function ShareRow({ isBusy, ...rowProps }) {
  const trailing = isBusy ? (
    <ActivityIndicator aria-label="Preparing the file" size={22} />
  ) : (
    <Icon name="tray-arrow-up" color="textMuted" />
  );
  return <ListRow {...rowProps} trailing={trailing} />;
}

export function TemplateRow({ kind, title }) {
  const share = useShareCsv(() => ({
    name: `${kind}-template`,
    text: IMPORT_KINDS[kind].formatTemplate(),
  }));
  return (
    <ShareRow
      icon="file-document-outline"
      title={title}
      isBusy={share.isRunning}
      onPress={() => share.run()}
    />
  );
}
