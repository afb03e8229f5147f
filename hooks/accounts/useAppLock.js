import { useEffect } from 'react';
import { verifyPassword } from '../../api/account';
import { BIOMETRIC_KINDS } from '../../helpers/accounts/appLock';
import {
  disableAppLock,
  enableAppLock,
  startAppLock,
  unlockApp,
  useAppLockStore,
} from '../../stores/appLockStore';
import { useServices } from '../useServices';

/** Runs the app lock for as long as the calling component is mounted. */
export function useAppLockLifecycle() {
  const services = useServices();
  useEffect(() => startAppLock(services), [services]);
}

async function unlockWithPassword({ password }) {
  await verifyPassword(password);
  unlockApp();
}

function declineOffer() {
  useAppLockStore.setState({ isOfferPending: false });
}

/** method is the {label, icon} of the phone's kind of biometrics. */
export function useAppLock() {
  const { biometrics } = useServices();
  const { status, isEnabled, biometricKind, isOfferPending } = useAppLockStore();

  async function unlockWithBiometrics() {
    if (await biometrics.authenticate('Unlock Mastwatch')) unlockApp();
  }

  return {
    status,
    isEnabled,
    isAvailable: isEnabled || biometricKind !== null,
    isOffered: isOfferPending && biometricKind !== null,
    method: BIOMETRIC_KINDS[biometricKind ?? 'fingerprint'],
    enableLock: () => enableAppLock(biometrics),
    disableLock: () => disableAppLock(biometrics),
    declineOffer,
    unlockWithBiometrics,
    unlockWithPassword,
  };
}
