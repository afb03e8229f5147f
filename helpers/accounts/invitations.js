import { formatTime } from '../formatTimes';

const MESSAGE_CODE_PATTERN = /Code: (\w{4}-\w{4}-\w{4})/;

export function formatExpiryTime(expiresAt, timeZone) {
  return formatTime(expiresAt, timeZone, 'D MMM, HH:mm');
}

export function describeExpiry({ expiresAt }, { nowMs, timeZone }) {
  return `${nowMs < expiresAt ? 'Expires' : 'Expired'} ${formatExpiryTime(expiresAt, timeZone)}`;
}

/** Returns the text that an Administrator passes on through the share sheet. */
export function buildInvitationMessage({ email, code, expiresAt }, { name, timeZone }) {
  return [
    `You’re invited to join ${name} on Mastwatch.`,
    `In the app, create an account with ${email}, then choose “Join with a code”.`,
    `Code: ${code}`,
    `It works once, until ${formatExpiryTime(expiresAt, timeZone)}.`,
  ].join('\n\n');
}

/** Returns the code of a pasted invitation message, and any other text unchanged. */
export function extractInvitationCode(text) {
  return MESSAGE_CODE_PATTERN.exec(text)?.[1] ?? text;
}
