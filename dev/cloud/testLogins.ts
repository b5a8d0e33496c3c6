export const TEST_LOGINS = {
  free: 'free@example.com',
  premium: 'premium@example.com',
  password: 'shiftworth',
};

export const TEST_LOGINS_TEXT = `Test logins: ${TEST_LOGINS.free} and ${TEST_LOGINS.premium}, password ${TEST_LOGINS.password}`;
