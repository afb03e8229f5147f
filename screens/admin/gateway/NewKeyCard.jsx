import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { Card, CardHeader } from '../../../components/layout/Card';
import { useCopyText } from '../../../hooks/admin/useCopyText';
import { CodeBlock } from './CodeBlock';

export function NewKeyCard({ gatewayKey, onCopied }) {
  const copyKey = useCopyText('Key', onCopied);
  return (
    <Card>
      <CardHeader title="Gateway key">
        <Badge label="Shown once" icon="eye-outline" color="accentText" />
      </CardHeader>
      <CodeBlock text={gatewayKey} />
      <AppText variant="caption" color="textMuted">
        Copy it now: Mastwatch can’t show it again. Treat it like a password.
      </AppText>
      <Button label="Copy key" icon="content-copy" onPress={() => copyKey(gatewayKey)} />
    </Card>
  );
}
