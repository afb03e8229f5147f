import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/display/ErrorText';
import { LeaveGuard } from '../../components/sheets/LeaveGuard';
import { useIsOffline } from '../../hooks/useConnection';
import { ProgressCard } from './ProgressCard';
import { StepScreen } from './StepScreen';

const RUNNING_TEXTS = { title: 'Importing', message: 'Keep Mastwatch open until this finishes.' };
const PAUSED_TEXTS = {
  title: 'Import paused',
  message: 'The rows imported so far are saved, and none will be added twice.',
};

export function ProgressStep({ run, ...stepProps }) {
  const isOffline = useIsOffline();
  const footer = (
    <>
      <ErrorText message={run.errorMessage} />
      <Button label="Continue import" isDisabled={isOffline} onPress={run.resume} />
    </>
  );
  return (
    <StepScreen {...stepProps} step="run" kind="close" footer={run.isRunning ? null : footer}>
      <ProgressCard
        {...(run.isRunning ? RUNNING_TEXTS : PAUSED_TEXTS)}
        doneCount={run.results.length}
        totalCount={run.itemCount}
      />
      <LeaveGuard
        isDestructive
        title="Stop the import?"
        message="The rows imported so far stay. Import the same file again to add the rest."
        confirmLabel="Stop import"
      />
    </StepScreen>
  );
}
