import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { formatNumber } from '../../helpers/formatNumbers';
import { listSitesWithoutKey } from '../../helpers/transfer/keyBatches';
import { useAssetsExport, useSitesExport } from '../../hooks/transfer/useRecordExport';
import { useIsOffline } from '../../hooks/useConnection';
import { useFleetQuery, useSites } from '../../hooks/useFleet';
import { useIsAdmin } from '../../hooks/useSession';
import { ASSET_TYPE_SYMBOLS, SITE_ICON } from '../../theme/symbols';
import { HistoryExportRow } from './HistoryExportRow';
import { ShareRow, TemplateRow } from './ShareRows';

const ASSET_ICON = ASSET_TYPE_SYMBOLS.generator.icon;

function ImportSections({ isDisabled }) {
  const navigation = useNavigation();
  const missingKeyCount = listSitesWithoutKey(useSites()).length;
  const openImport = (kind) => navigation.navigate('Import', { kind });
  return (
    <>
      <SectionTitle isMuted title="From a spreadsheet" />
      <ListSection>
        <ListRow
          icon={SITE_ICON}
          title="Import sites"
          isDisabled={isDisabled}
          onPress={() => openImport('sites')}
        />
        <ListRow
          icon={ASSET_ICON}
          title="Import assets"
          isDisabled={isDisabled}
          onPress={() => openImport('assets')}
        />
        <ListRow
          icon="key-variant"
          title="Gateway keys"
          value={missingKeyCount > 0 ? `${formatNumber(missingKeyCount)} needed` : undefined}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('GatewayKeys')}
        />
      </ListSection>
      <SectionTitle isMuted title="Templates" />
      <ListSection>
        <TemplateRow kind="sites" title="Site template" />
        <TemplateRow kind="assets" title="Asset template" />
      </ListSection>
    </>
  );
}

export function ImportExportScreen({ navigation }) {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const isDisabled = !useFleetQuery().hasData || isOffline;
  const sitesExport = useSitesExport();
  const assetsExport = useAssetsExport();

  return (
    <Screen title={isAdmin ? 'Import and export' : 'Export'}>
      {isAdmin ? <ImportSections isDisabled={isDisabled} /> : null}
      <SectionTitle isMuted title="To a spreadsheet" />
      <ListSection>
        <ShareRow
          icon={SITE_ICON}
          title="Export sites"
          isBusy={sitesExport.isRunning}
          isDisabled={isDisabled}
          onPress={() => sitesExport.run()}
        />
        <ShareRow
          icon={ASSET_ICON}
          title="Export assets"
          isBusy={assetsExport.isRunning}
          isDisabled={isDisabled}
          onPress={() => assetsExport.run()}
        />
        <HistoryExportRow
          icon="bell-outline"
          title="Export alarms"
          collectionName="alarms"
          isDisabled={isDisabled}
        />
        <HistoryExportRow
          icon="remote"
          title="Export commands"
          collectionName="commands"
          isDisabled={isDisabled}
        />
        <ListRow
          icon="gas-station-outline"
          title="Energy and fuel figures"
          subtitle="Choose a period on the Energy tab, then export it."
          onPress={() => navigation.navigate('Tabs', { screen: 'Energy' }, { pop: true })}
        />
      </ListSection>
    </Screen>
  );
}
