import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { AppText } from '../../components/display/AppText';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { hasFigures } from '../../helpers/energy/figures';
import { getPreviousPeriodName } from '../../helpers/energy/periods';
import { formatRecentTime } from '../../helpers/formatTimes';
import { useEnergyReport } from '../../hooks/energy/useEnergyReport';
import { useClock } from '../../hooks/useClock';
import { useFleetQuery, useSites } from '../../hooks/useFleet';
import { NoSitesState } from '../sites/NoSitesState';
import { FuelAndSolarCard } from './FuelAndSolarCard';
import { GenerationCard } from './GenerationCard';
import { SiteRankings } from './SiteRankings';

const SKELETON_HEIGHTS = [440, 96];

function FiguresTime({ report, previousName }) {
  const time = formatRecentTime(report.computedAt, useClock(MINUTE_MS));
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {`Figures as of ${time}`}
      {report.isPartialComparison ? `, compared with the same part of the ${previousName}` : null}
    </AppText>
  );
}

function NoFiguresState() {
  const { hasData } = useFleetQuery();
  const sites = useSites();
  if (hasData && sites.length === 0) return <NoSitesState />;
  return (
    <EmptyState
      icon="chart-bar"
      color="textMuted"
      title="No figures for this period"
      message="They appear a few minutes after a gateway reports power or energy readings."
    />
  );
}

/** The figures of selection, from useEnergySelection. children go above the site rankings. */
export function EnergyReport({ selection, children }) {
  const query = useEnergyReport(selection);
  const { scope, range, unit } = selection;
  const previousName = getPreviousPeriodName(unit);
  const hasRankings = scope.type !== 'site' && query.hasData && hasFigures(query.data);

  return (
    <>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(report) =>
          hasFigures(report) ? (
            <>
              <GenerationCard
                key={range.startDate + range.endDate}
                report={report}
                previousName={previousName}
              />
              <FuelAndSolarCard report={report} previousName={previousName} />
              <FiguresTime report={report} previousName={previousName} />
            </>
          ) : (
            <NoFiguresState />
          )
        }
      </QueryState>
      {children}
      {hasRankings ? <SiteRankings selection={selection} /> : null}
    </>
  );
}
