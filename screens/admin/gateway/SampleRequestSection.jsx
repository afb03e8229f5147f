import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { buildSampleRequest } from '../../../helpers/admin/sampleRequest';
import { useCopyText } from '../../../hooks/admin/useCopyText';
import { CodeBlock } from './CodeBlock';

export function SampleRequestSection({ endpointUrl, gatewayId, gatewayKey, asset, onCopied }) {
  const copyRequest = useCopyText('Request', onCopied);
  const request = buildSampleRequest({ endpointUrl, gatewayId, gatewayKey, asset });
  const instruction = gatewayKey
    ? 'Run this in a terminal to test the key.'
    : 'Set GATEWAY_KEY to the key, then run this in a terminal.';
  const effect = asset
    ? `It stores one example reading for ${asset.name}.`
    : 'It sends no readings, because the site has no assets yet.';

  return (
    <>
      <SectionTitle title="Sample request" />
      <Card>
        <AppText variant="caption" color="textMuted">{`${instruction}\n${effect}`}</AppText>
        <CodeBlock text={request} isScrollable />
        <Button
          kind="secondary"
          label="Copy request"
          icon="content-copy"
          onPress={() => copyRequest(request)}
        />
      </Card>
    </>
  );
}
