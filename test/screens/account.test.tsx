import { act, screen } from '@testing-library/react-native';
import { fill, settle, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith, LOGIN, phoneWith, setOnline, signIn } from './journeys';

/** A second phone, signed out, whose server already knows `LOGIN`. */
async function openSignIn({ premiumAccount = false, ...options } = {}) {
  const first = await launchWith({ signedIn: true, premium: premiumAccount });
  await screen.unmountAsync();
  const phone = await launchWith({ ...options, server: first.server });
  await tap('Settings');
  await tap('Sign in');
  return phone;
}

const expectSignedIn = () => expectText('Signed in');

test('a new account is created', async () => {
  await openSignIn();
  await tap('I’m new');
  await fill('E-mail', ' Kim@Example.com ');
  await fill('Password', 'long-enough');
  await tap('Create account');
  expectText('kim@example.com');
});

test('a short new password is refused beside its field', async () => {
  await openSignIn();
  await tap('I’m new');
  await fill('E-mail', 'kim@example.com');
  await fill('Password', 'short');
  await tap('Create account');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at least 8 characters',
  );
});

test('a wrong password is refused', async () => {
  await openSignIn();
  await signIn({ ...LOGIN, password: 'wrong' });
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That e-mail and password do not match.',
  );
});

test('offline, signing in needs internet', async () => {
  const phone = await openSignIn();
  await setOnline(phone, false);
  await signIn();
  expect(screen.getByRole('alert')).toHaveTextContent('Needs internet');
});

test('the session survives a relaunch with no network', async () => {
  const phone = await openSignIn();
  await signIn();
  await setOnline(phone, false);
  await phone.relaunch();
  await tap('Settings');
  expectSignedIn();
});

test('an e-mailed code signs in', async () => {
  const phone = await openSignIn();
  await fill('E-mail', LOGIN.email);
  await tap('E-mail me a code');
  await fill('Code', phone.server.mail.get(LOGIN.email));
  await tap('Sign in');
  expectSignedIn();
});

test('a wrong code is refused', async () => {
  await openSignIn();
  await fill('E-mail', LOGIN.email);
  await tap('E-mail me a code');
  await fill('Code', '000000');
  await tap('Sign in');
  expectText(/That code is wrong or has expired/);
});

test('a forgotten password gets a reset link', async () => {
  const phone = await openSignIn();
  await fill('E-mail', LOGIN.email);
  await tap('Forgot password');
  expect(phone.server.mail.get(LOGIN.email)).toBe('a reset link');
});

test('signing in on a new phone brings premium back', async () => {
  await openSignIn({ premiumAccount: true });
  await signIn();
  expectText('Premium until Wed, 15 Apr 2026');
});

test('a purchase made before signing in reaches the account', async () => {
  const { server } = await openSignIn({ premium: true });
  await signIn();
  const { userId } = server.users.get(LOGIN.email);
  expect(await server.handle(userId, 'getEntitlement', {})).toMatchObject({
    premium: true,
  });
});

test('a session that ends by itself prompts a new sign-in', async () => {
  const phone = await launchWith({ signedIn: true });
  await act(phone.services.cloud.auth.signOut);
  await settle();
  await tap('Sign in');
  expectLabel('Password');
});

test('signing out keeps the records', async () => {
  await launchWith({ signedIn: true });
  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Jobs and rates' }),
  ).toHaveTextContent(/Warehouse/);
});

test('signed out, the cloud is never touched', async () => {
  const phone = await phoneWith({ premium: true });
  const { cloud } = phone.services;
  const calls = [
    jest.spyOn(cloud, 'sessionOf'),
    jest.spyOn(cloud.auth, 'watch'),
  ];
  await phone.launch();
  await tap('Clock in');
  await phone.wait(60_000);
  expect(calls.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

describe('deleting the account', () => {
  async function startDeleting() {
    const phone = await launchWith({ signedIn: true, premium: true });
    await tap('Settings');
    await tap('Delete account and cloud data');
    return phone;
  }

  async function signInAndConfirm() {
    await fill('Password', LOGIN.password);
    await tap('Sign in');
    await tap('Delete account');
  }

  test('leaves nothing on the server', async () => {
    const phone = await startDeleting();
    await signInAndConfirm();
    await phone.wait(60_000);
    expect([...phone.server.users, ...phone.server.accounts]).toEqual([]);
  });

  test('needs the password', async () => {
    await startDeleting();
    await fill('Password', 'wrong');
    await tap('Sign in');
    expect(screen.queryByText('Delete your account?')).toBeNull();
  });

  test('can be repeated after a failure', async () => {
    const phone = await startDeleting();
    await fill('Password', LOGIN.password);
    await tap('Sign in');
    await setOnline(phone, false);
    await tap('Delete account');
    await setOnline(phone, true);
    await signInAndConfirm();
    expectText('Your account and cloud data are deleted');
  });
});
