import {
  changePassword,
  deleteAccount,
  requestPasswordReset,
  signInUser,
  signUpUser,
} from '../../api/account';
import { updateMember } from '../../api/members';
import { useAppLockStore } from '../../stores/appLockStore';
import { useMember } from '../useSession';

function offerAppLock() {
  useAppLockStore.setState({ isOfferPending: true });
}

/** Returns the actions on the user's own account. Each takes the values of its form. */
export function useAccount() {
  const member = useMember();
  return {
    signIn: (credentials) => signInUser(credentials).then(offerAppLock),
    signUp: (credentials) => signUpUser(credentials).then(offerAppLock),
    requestPasswordReset,
    changePassword,
    deleteAccount,
    saveProfile: ({ displayName }) => updateMember(member, { displayName }),
  };
}
