import { useState } from 'react';
import { SwitchRow } from '../../components/controls/ChoiceRows';
import { ErrorText } from '../../components/display/ErrorText';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useAppLock } from '../../hooks/accounts/useAppLock';
import { useAction } from '../../hooks/useAction';
import { useAppearance } from '../../hooks/useAppearance';
import { useSession } from '../../hooks/useSession';
import { OnDutyRow } from '../alarms/OnDutyRow';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark', description: 'Easy on the eyes at night', icon: 'weather-night' },
  {
    value: 'light',
    label: 'Light',
    description: 'Clearest in sunlight',
    icon: 'white-balance-sunny',
  },
  {
    value: 'system',
    label: 'Automatic',
    description: 'Follows this phone’s setting',
    icon: 'cellphone',
  },
];

function AppearanceRow() {
  const { appearance, setAppearance } = useAppearance();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        value={APPEARANCE_OPTIONS.find((option) => option.value === appearance).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onSelect={setAppearance}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

function SignOutRow() {
  const { signOut } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        iconColor="critical"
        title="Sign out"
        titleColor="critical"
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ConfirmSheet
          title="Sign out of Mastwatch?"
          message="The sites and readings saved on this phone are cleared. You’ll need your password and a connection to sign in again."
          confirmLabel="Sign out now"
          isDestructive
          isAllowedOffline
          onConfirm={signOut}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

export function PhoneSection() {
  const { isAvailable, isEnabled, method, enableLock, disableLock } = useAppLock();
  const lockAction = useAction(isEnabled ? disableLock : enableLock);
  return (
    <>
      <SectionTitle isMuted title="This phone" />
      <ListSection>
        <OnDutyRow />
        {isAvailable ? (
          <SwitchRow
            icon={method.icon}
            title={method.label}
            isOn={isEnabled}
            onChange={lockAction.run}
          />
        ) : null}
        <AppearanceRow />
        <SignOutRow />
      </ListSection>
      <ErrorText message={lockAction.errorMessage} />
    </>
  );
}
