import { MINUTE_MS } from '@mastwatch/functions/domain/time';

export const LOCK_AFTER_MIN = 5;

export const BIOMETRIC_KINDS = {
  fingerprint: { label: 'Unlock with fingerprint', icon: 'fingerprint' },
  face: { label: 'Unlock with your face', icon: 'face-recognition' },
};

/** A negative duration means that the phone's clock was set back, so the real one is unknown. */
export function isLockDue(backgroundDurationMs) {
  return backgroundDurationMs < 0 || backgroundDurationMs >= LOCK_AFTER_MIN * MINUTE_MS;
}
