import { TEST_LOGINS, TEST_PASSWORD } from '../demo/testLogins';

export function printWelcome(publicUrl: string, databaseName: string): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ description, email }) => `  ${description.padEnd(26)}${email}`,
  );
  console.log(`
Spruceline is running. Ctrl-C ends it.

  Phone and web view        ${publicUrl}/
  The app alone             ${publicUrl}/app/
  API description           ${publicUrl}/openapi.json
  Database                  ${databaseName}

Test logins, all with the password ${TEST_PASSWORD}

${loginLines.join('\n')}
`);
}
