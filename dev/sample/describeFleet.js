import { ROLE_LABELS } from '@mastwatch/functions/domain/permissions';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins.js';
import { SCENARIOS } from './scenarios.js';

function formatRow(label, text) {
  return `  ${label.padEnd(20)}${text}`;
}

/** Returns the test logins and the sites worth opening, as text for the terminal. */
export function describeFleet() {
  const loginRows = Object.entries(SAMPLE_LOGINS).map(([role, { email, groupName }]) =>
    formatRow(ROLE_LABELS[role], groupName ? `${email} (controls the ${groupName} group)` : email),
  );
  const siteRows = Object.entries(SCENARIOS)
    .filter(([, { hint }]) => hint)
    .map(([siteName, { hint }]) => formatRow(siteName, hint));
  return [
    'Test logins',
    ...loginRows,
    formatRow('Password', SAMPLE_PASSWORD),
    '',
    'Sites to try',
    ...siteRows,
  ].join('\n');
}
