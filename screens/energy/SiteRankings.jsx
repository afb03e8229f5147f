import { useNavigation } from '@react-navigation/native';
import { Chip, ChipBar } from '../../components/controls/Chip';
import { Quantity } from '../../components/display/Metric';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { QueryState } from '../../components/states/QueryState';
import { formatEnergy, formatFuel, formatRunHours } from '../../helpers/energy/figures';
import { formatQuantity } from '../../helpers/formatNumbers';
import { formatDeletedSiteName } from '../../helpers/siteNames';
import { joinDetails } from '../../helpers/text';
import { useEnergyRankings } from '../../hooks/energy/useEnergyReport';
import { useEnergyView } from '../../hooks/energy/useEnergyView';
import { useSite } from '../../hooks/useFleet';

const SKELETON_HEIGHTS = [200];

/** Totals field → how its ranking is shown. */
const RANKINGS = {
  fuelLitres: {
    label: 'Fuel',
    title: 'Most fuel used',
    emptyText: 'No fuel was used in this period.',
    formatValue: formatFuel,
    formatDetail: ({ runHours }) => `${formatRunHours(runHours).value} run hours`,
  },
  runHours: {
    label: 'Run hours',
    title: 'Most run hours',
    emptyText: 'No generator ran in this period.',
    formatValue: formatRunHours,
    formatDetail: ({ fuelLitres }) => `${formatQuantity(formatFuel(fuelLitres))} of fuel`,
  },
  consumedKwh: {
    label: 'Consumption',
    title: 'Highest consumption',
    emptyText: 'No load was measured in this period.',
    formatValue: formatEnergy,
    formatDetail: ({ generatedKwh }) => `${formatQuantity(formatEnergy(generatedKwh))} generated`,
  },
};

function RankedSiteRow({ totals, field }) {
  const navigation = useNavigation();
  const site = useSite(totals.siteId);
  const { formatValue, formatDetail } = RANKINGS[field];
  const openSite = () => navigation.navigate('SiteDetail', { siteId: site.id, tab: 'energy' });
  return (
    <ListRow
      title={site?.name ?? formatDeletedSiteName(totals.deletedSiteName)}
      subtitle={joinDetails(site?.code, formatDetail(totals))}
      trailing={<Quantity {...formatValue(totals[field])} />}
      onPress={site ? openSite : undefined}
    />
  );
}

export function SiteRankings({ selection }) {
  const query = useEnergyRankings(selection);
  const { rankedField, setRankedField } = useEnergyView();
  const { title, emptyText } = RANKINGS[rankedField];

  return (
    <>
      <SectionTitle title={title} />
      <ChipBar>
        {Object.entries(RANKINGS).map(([field, { label }]) => (
          <Chip
            key={field}
            label={label}
            isSelected={field === rankedField}
            onPress={() => setRankedField(field)}
          />
        ))}
      </ChipBar>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(rankings) => (
          <ListSection>
            {rankings[rankedField].map((totals) => (
              <RankedSiteRow key={totals.siteId} totals={totals} field={rankedField} />
            ))}
            {rankings[rankedField].length === 0 ? (
              <ListRow title={emptyText} titleColor="textMuted" />
            ) : null}
          </ListSection>
        )}
      </QueryState>
    </>
  );
}
