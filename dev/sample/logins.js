export const SAMPLE_PASSWORD = 'mastwatch-dev';

/** One test login for each role. They exist only in the Auth emulator. */
export const SAMPLE_LOGINS = {
  admin: { email: 'admin@example.com', displayName: 'Network operations' },
  operator: { email: 'operator@example.com', displayName: 'North operator', groupName: 'North' },
  viewer: { email: 'viewer@example.com', displayName: 'Energy analyst' },
};
