import { StyleSheet, View } from 'react-native';
import { useAppLock, useAppLockLifecycle } from '../../hooks/accounts/useAppLock';
import { useColors } from '../../hooks/useColors';
import { useSession } from '../../hooks/useSession';
import { AppLockOfferSheet } from './AppLockOfferSheet';
import { UnlockScreen } from './UnlockScreen';

/** Covers children while the app is locked. They stay mounted, so an open form keeps its input. */
export function UnlockGate({ children }) {
  useAppLockLifecycle();
  const backgroundColor = useColors().background;
  const isMember = useSession().status === 'member';
  const { status, isOffered } = useAppLock();
  const isCovered = status !== 'unlocked';

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          {status === 'locked' ? <UnlockScreen /> : null}
        </View>
      ) : null}
      {isMember && isOffered ? <AppLockOfferSheet /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
