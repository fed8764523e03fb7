export const ACCOUNT_PROBLEMS = {
  invalid_credentials: {
    status: 401,
    detail: 'The e-mail address, password or code is wrong.',
  },
  subscription_inactive: {
    status: 402,
    detail: 'The subscription of the company is inactive.',
  },
  account_deactivated: { status: 403, detail: 'The account is deactivated.' },
  access_paused: {
    status: 403,
    detail: 'The customer of this account is deactivated.',
  },
  wrong_password: { status: 403, detail: '`currentPassword` is wrong.' },
  company_required: {
    status: 409,
    detail: 'The credentials match several companies. Send `companyId`.',
  },
  email_taken: {
    status: 409,
    detail: '`email` already has an account in this company.',
  },
  last_admin: {
    status: 409,
    detail: 'The last active admin cannot be deactivated or demoted.',
  },
  user_inactive: { status: 409, detail: 'The user is deactivated.' },
  mail_unavailable: {
    status: 409,
    detail: 'The server has no SMTP_URL and cannot send mail.',
  },
  receipt_used: {
    status: 409,
    detail: '`receipt` was redeemed by another company.',
  },
  invalid_receipt: { status: 422, detail: '`receipt` could not be verified.' },
} as const;
