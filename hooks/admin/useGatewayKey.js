import { useState } from 'react';
import { useCallable } from '../useAction';

/** Issues a site's key. The key exists only in this state, so it is gone when the screen closes. */
export function useGatewayKey(siteId) {
  const issueGatewayKeys = useCallable('issueGatewayKeys');
  const [gatewayKey, setGatewayKey] = useState(null);
  const [copiedKey, setCopiedKey] = useState(null);

  async function issueKey() {
    // A call whose response is lost has still revoked the key on screen.
    setGatewayKey(null);
    const { keys } = await issueGatewayKeys({ siteIds: [siteId] });
    setGatewayKey(keys[0].gatewayKey);
  }

  return {
    gatewayKey,
    hasUncopiedKey: gatewayKey !== null && gatewayKey !== copiedKey,
    issueKey,
    markKeyCopied: () => setCopiedKey(gatewayKey),
  };
}
