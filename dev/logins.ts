/** The accounts that server/dev/logins.py seeds. */
export const DEV_EMAILS = {
  trial: 'worker@example.com',
  expired: 'expired@example.com',
  administrator: 'admin@contractor.example.com',
  member: 'driver@contractor.example.com',
};

export const DEV_PASSWORD = 'rodestein-dev';
