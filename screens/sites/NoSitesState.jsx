import { useNavigation } from '@react-navigation/native';
import { TextButton } from '../../components/controls/TextButton';
import { EmptyState } from '../../components/states/StateViews';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsAdmin } from '../../hooks/useSession';
import { SITE_ICON } from '../../theme/symbols';

const ADMIN_MESSAGE =
  'Add a site, list its equipment and connect its gateway. Readings appear as they arrive.';
const MEMBER_MESSAGE = 'Sites and their readings appear here once an Administrator adds them.';

/** The card of an organisation without sites, with the next step for the member's role. */
export function NoSitesState({ children }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const addAction = {
    label: 'Add your first site',
    isDisabled: isOffline,
    onPress: () => navigation.navigate('SiteEdit', {}),
  };

  return (
    <EmptyState
      icon={SITE_ICON}
      title="No sites yet"
      message={isAdmin ? ADMIN_MESSAGE : MEMBER_MESSAGE}
      action={isAdmin ? addAction : null}
    >
      {isAdmin ? (
        <TextButton
          label="Import from a spreadsheet"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Import', { kind: 'sites' })}
        />
      ) : null}
      {children}
    </EmptyState>
  );
}
