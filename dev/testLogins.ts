export const TEST_PASSWORD = 'towerhall-demo';

/** Accounts of the demo complex. Every name in it is made up. */
export const TEST_LOGINS = {
  resident: { email: 'maria@example.com', description: 'Resident of Tower A' },
  neighbor: { email: 'daniel@example.com', description: 'Resident of Tower B' },
  manager: { email: 'elena@example.com', description: 'Manager' },
  pending: { email: 'sofia@example.com', description: 'Waiting for approval' },
  rejected: { email: 'victor@example.com', description: 'Rejected, with a reason' },
  newcomer: { email: 'newcomer@example.com', description: 'Has not applied yet' },
};
