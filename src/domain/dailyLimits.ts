/** Per user and per calendar day in the complex's time zone. */
export const DAILY_LIMITS = {
  /** Posts and listings together. */
  publications: 20,
  uploads: 300,
  reports: 50,
  applications: 10,
};

export type LimitedAction = keyof typeof DAILY_LIMITS;
