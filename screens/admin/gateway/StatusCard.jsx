import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { IconTile } from '../../../components/display/IconTile';
import { formatAge } from '../../../helpers/formatTimes';
import { useDataClock } from '../../../hooks/useClock';
import { useColors } from '../../../hooks/useColors';
import { useIsOffline } from '../../../hooks/useConnection';
import { SITE_STATUS_SYMBOLS } from '../../../theme/symbols';
import { RADIUS } from '../../../theme/tokens';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../SummaryCard';

const RIPPLE = {
  animationName: {
    from: { opacity: 0.8, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.3 }] },
  },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

function WaitingIcon() {
  const borderColor = useColors().accentText;
  const isMotionReduced = useReducedMotion();
  const isOffline = useIsOffline();
  return (
    <View>
      {isMotionReduced || isOffline ? null : (
        <Animated.View style={[StyleSheet.absoluteFill, styles.ripple, RIPPLE, { borderColor }]} />
      )}
      <IconTile icon="access-point" size={SUMMARY_ICON_SIZE} isRound />
    </View>
  );
}

/** status is the result of getGatewayStatus. */
export function StatusCard({ status, readings, children }) {
  const { nowMs } = useDataClock();
  const lastMessageText = readings && `Last message ${formatAge(readings.lastSeenAt, nowMs)}.`;
  const contentByStatus = {
    noKey: {
      icon: 'key-outline',
      title: 'This gateway has no key yet',
      message: 'It needs one to send readings and to fetch commands.',
    },
    waiting: {
      leading: <WaitingIcon />,
      title: readings ? 'Waiting for the new key to be used' : 'Waiting for the first message',
      message: 'Enter the key and the endpoint on the gateway. This updates as soon as it reports.',
    },
    connected: { ...SITE_STATUS_SYMBOLS.online, title: 'Connected', message: lastMessageText },
    silent: {
      ...SITE_STATUS_SYMBOLS.offline,
      title: 'The gateway has gone silent',
      message: `${lastMessageText} Check its power and its mobile signal.`,
    },
  };
  return <SummaryCard {...contentByStatus[status]}>{children}</SummaryCard>;
}

const styles = StyleSheet.create({
  ripple: { borderWidth: 2, borderRadius: RADIUS.pill },
});
