import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../../components/controls/RoundButton';
import { SearchField } from '../../components/controls/SearchField';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Column } from '../../components/layout/Stack';
import { VirtualList } from '../../components/layout/VirtualList';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState, NoMatchState } from '../../components/states/StateViews';
import { describeAccess } from '../../helpers/accounts/access';
import { createSearchMatcher, normalizeSearchText } from '../../helpers/text';
import { useTeam } from '../../hooks/accounts/useTeam';
import { useIsOffline } from '../../hooks/useConnection';
import { useGroups } from '../../hooks/useFleet';
import { useMember } from '../../hooks/useSession';
import { SPACE } from '../../theme/tokens';
import { Avatar } from './Avatar';
import { InvitationRow } from './InvitationRow';
import { LinkRow } from './LinkRow';

function UserRow({ user }) {
  const isSelf = useMember().id === user.id;
  const groups = useGroups();
  return (
    <LinkRow
      leading={<Avatar name={user.displayName} />}
      title={isSelf ? `${user.displayName} (you)` : user.displayName}
      subtitle={`${describeAccess(user, groups)}\n${user.email}`}
      routeName="UserEdit"
      params={{ userId: user.id }}
    />
  );
}

function TeamList({ team, searchQuery, onClearSearch, inviteAction }) {
  const isMatch = createSearchMatcher(searchQuery);
  const users = team.users.filter((user) => isMatch(user.searchText));
  const invitations = team.invitations.filter(({ email }) => isMatch(normalizeSearchText(email)));
  const isSoleMember = team.users.length === 1 && team.invitations.length === 0;

  if (users.length === 0 && invitations.length === 0) {
    return (
      <NoMatchState
        title="Nobody matches"
        filterLabels={[`“${searchQuery}”`]}
        onClear={onClearSearch}
      />
    );
  }

  const header = (
    <Column style={styles.header}>
      {invitations.length > 0 ? (
        <>
          <SectionTitle isMuted title="Open invitations" />
          <ListSection>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ListSection>
        </>
      ) : null}
      {isSoleMember ? (
        <EmptyState
          icon="account-multiple-plus-outline"
          title="Bring in your team"
          message="Invite the engineers who run your sites, and anyone who needs the figures."
          action={{ ...inviteAction, label: 'Invite a colleague' }}
        />
      ) : null}
      {users.length > 0 ? <SectionTitle isMuted title="Members" /> : null}
    </Column>
  );
  return (
    <VirtualList
      isCard
      data={users}
      renderItem={({ item }) => <UserRow user={item} />}
      ListHeaderComponent={header}
    />
  );
}

export function UsersScreen({ navigation }) {
  const teamQuery = useTeam();
  const [searchQuery, setSearchQuery] = useState('');
  const inviteAction = {
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('InviteUser'),
  };

  return (
    <Screen
      title="Users and roles"
      actions={<RoundButton {...inviteAction} kind="primary" icon="plus" label="Invite someone" />}
      toolbar={
        <SearchField
          placeholder="Search name or e-mail"
          value={searchQuery}
          onChange={setSearchQuery}
        />
      }
      isScrollable={false}
    >
      <QueryState query={teamQuery}>
        {(team) => (
          <TeamList
            team={team}
            searchQuery={searchQuery}
            onClearSearch={() => setSearchQuery('')}
            inviteAction={inviteAction}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
