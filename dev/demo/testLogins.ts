export const TEST_PASSWORD = 'spruceline-demo';

export interface TestLogin {
  name: string;
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  cleaner: {
    name: 'Ana Popescu',
    email: 'ana@brightwell.example',
    description: 'Cleaner',
  },
  customer: {
    name: 'Maya Okafor',
    email: 'maya@alderfinch.example',
    description: 'Customer',
  },
  admin: {
    name: 'Olivia Brightwell',
    email: 'olivia@brightwell.example',
    description: 'Admin',
  },
  otherCustomer: {
    name: 'Sofía Marín',
    email: 'sofia@lindendental.example',
    description: 'Another customer',
  },
  newAdmin: {
    name: 'Noah Fielding',
    email: 'noah@freshstart.example',
    description: 'Admin, empty company',
  },
  lapsedAdmin: {
    name: 'Lena Hartley',
    email: 'lena@oldtown.example',
    description: 'Admin, lapsed company',
  },
  lapsedCleaner: {
    name: 'Marco Bellini',
    email: 'marco@oldtown.example',
    description: 'Cleaner, lapsed company',
  },
} satisfies Record<string, TestLogin>;

export type TestLoginKey = keyof typeof TEST_LOGINS;
