import { EmptyState } from '../../components/states/StateViews';
import { CenteredScreen } from './CenteredScreen';

/** Replaces the navigator after a rendering error. */
export function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <CenteredScreen>
      <EmptyState
        icon="restart-alert"
        title="Mastwatch hit a problem"
        message="Your sites are still being monitored, and any command you sent is in the command history."
        action={{ label: 'Reopen Mastwatch', onPress: resetErrorBoundary }}
      />
    </CenteredScreen>
  );
}
