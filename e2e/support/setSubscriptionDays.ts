import { backend } from './backendClient';

/** A negative `dayCount` lapses the subscription. */
export function setSubscriptionDays(company: { id: string }, dayCount: number) {
  return backend.querySql(
    `UPDATE companies
     SET subscription_until = (now() AT TIME ZONE time_zone + make_interval(days => $2)) AT TIME ZONE time_zone
     WHERE id = $1`,
    [company.id, dayCount],
  );
}
