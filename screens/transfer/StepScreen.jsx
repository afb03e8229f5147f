import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { AppText } from '../../components/display/AppText';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';

const STEP_LABELS = { file: 'File', columns: 'Columns', preview: 'Preview', run: 'Import' };
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function StepIndicator({ step }) {
  const steps = Object.keys(STEP_LABELS);
  const currentIndex = steps.indexOf(step);
  return (
    <Row
      accessible
      gap="sm"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${STEP_LABELS[step]}`}
    >
      {steps.map((name, index) => (
        <Column key={name} isFlexible gap="xs">
          <ProgressBar percent={index <= currentIndex ? 100 : 0} />
          <AppText
            variant="small"
            color={name === step ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {STEP_LABELS[name]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** The frame of one step of an import. With onPreviousStep, going back calls it and stays. */
export function StepScreen({ importKind, step, fileName, onPreviousStep, ...screenProps }) {
  const navigation = useNavigation();
  usePreventRemove(Boolean(onPreviousStep), ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) onPreviousStep();
    else navigation.dispatch(data.action);
  });

  return (
    <Screen
      {...screenProps}
      title={`Import ${importKind}`}
      subtitle={fileName}
      toolbar={<StepIndicator step={step} />}
    />
  );
}
