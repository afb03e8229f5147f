import { Divider } from 'react-native-paper';
import { Metric, MetricRow } from '../../components/display/Metric';
import { NoSitesState } from '../sites/NoSitesState';

/** Home for an organisation without sites, whose counts are all 0. */
export function EmptyHomeCard() {
  return (
    <NoSitesState>
      <Divider bold />
      <MetricRow>
        <Metric align="center" label="Alarms" value="0" />
        <Metric align="center" label="Low fuel" value="0" />
        <Metric align="center" label="Low health" value="0" />
        <Metric align="center" label="Today" value="0" unit="kWh" />
      </MetricRow>
    </NoSitesState>
  );
}
