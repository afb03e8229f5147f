import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { useUsers } from '../../hooks/accounts/useTeam';
import { useUnmatchedCount } from '../../hooks/admin/useUnmatchedMessages';
import { useFleetQuery, useGroups } from '../../hooks/useFleet';
import { useIsAdmin, useMember } from '../../hooks/useSession';
import { LinkRow } from './LinkRow';
import { PersonCard } from './PersonCard';
import { PhoneSection } from './PhoneSection';

function UsersRow() {
  const count = useUsers().data?.length;
  return (
    <LinkRow
      icon="account-multiple-outline"
      title="Users and roles"
      routeName="Users"
      count={count}
    />
  );
}

function GroupsRow() {
  const groups = useGroups();
  const count = useFleetQuery().hasData ? groups.length : null;
  return (
    <LinkRow
      icon="folder-multiple-outline"
      title="Site groups"
      routeName="SiteGroups"
      count={count}
    />
  );
}

function UnmatchedMessagesRow() {
  const count = useUnmatchedCount();
  return (
    <LinkRow
      icon="link-variant-off"
      title="Unmatched messages"
      routeName="UnmatchedMessages"
      count={count}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const member = useMember();
  const isAdmin = useIsAdmin();
  return (
    <Screen title="Settings">
      <PersonCard
        member={member}
        accessibilityHint="Opens your profile"
        onPress={() => navigation.navigate('Profile')}
      />

      <SectionTitle isMuted title="Organisation" />
      <ListSection>
        {isAdmin ? <UsersRow /> : null}
        <GroupsRow />
        {isAdmin ? (
          <LinkRow icon="tune-variant" title="Alarm thresholds" routeName="Thresholds" />
        ) : null}
        {isAdmin ? (
          <LinkRow icon="domain" title="Name and time zone" routeName="Organisation" />
        ) : null}
        {isAdmin ? <LinkRow icon="history" title="Audit log" routeName="AuditLog" /> : null}
      </ListSection>

      <SectionTitle isMuted title="Data" />
      <ListSection>
        <LinkRow icon="remote" title="Command history" routeName="CommandHistory" />
        {isAdmin ? <UnmatchedMessagesRow /> : null}
        <LinkRow
          icon="file-table-outline"
          title={isAdmin ? 'Import and export' : 'Export'}
          routeName="ImportExport"
        />
      </ListSection>

      <PhoneSection />
    </Screen>
  );
}
