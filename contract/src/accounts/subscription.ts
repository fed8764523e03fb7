export function isSubscriptionActive(
  subscriptionUntil: string | null,
  instant: string | number,
): boolean {
  return (
    subscriptionUntil !== null &&
    new Date(instant) < new Date(subscriptionUntil)
  );
}
