export const CUSTOMER_PROBLEMS = {
  customer_has_jobs: {
    status: 409,
    detail: 'A customer with jobs cannot be deleted. Deactivate it instead.',
  },
  customer_number_taken: {
    status: 409,
    detail: '`number` belongs to another customer.',
  },
  customer_inactive: { status: 409, detail: 'The customer is deactivated.' },
  site_archived: { status: 409, detail: 'The site is archived.' },
} as const;
