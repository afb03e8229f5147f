import { useNavigation } from '@react-navigation/native';
import { NO_FILTERS } from '../../helpers/sites/siteFilters';
import { useSiteListStore } from '../../stores/siteListStore';

/** Returns a function that opens the Site list with only {groupId?, status?, alarmType?, order?} set. */
export function useOpenSiteList() {
  const navigation = useNavigation();
  return ({ order = 'urgency', ...filters } = {}) => {
    useSiteListStore.setState({ filters: { ...NO_FILTERS, ...filters }, order });
    navigation.navigate('Tabs', { screen: 'Sites' }, { pop: true });
  };
}
