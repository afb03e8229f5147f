import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/layout/ListRow';
import { formatNumber } from '../../helpers/formatNumbers';

/** A ListRow that opens routeName, and shows count once it is known. */
export function LinkRow({ routeName, params, count, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      value={Number.isFinite(count) ? formatNumber(count) : undefined}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}
