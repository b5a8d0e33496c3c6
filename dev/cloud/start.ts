// The cloud half of `npm run dev`. It never fails, since the app runs without it.
import { devStack } from './stacks';
import { startStack } from './startStack';
import { TEST_LOGINS_TEXT } from './testLogins';

startStack(devStack, console.log)
  .then(() => console.log(TEST_LOGINS_TEXT))
  .catch((error: Error) => {
    console.error(
      [
        `The emulators are not running: ${error.message}.`,
        `They need the Firebase CLI 14 and Java 17 on PATH, and ports ${devStack.ports.auth} to ${devStack.ports.smtp}.`,
        'The app still runs, without accounts, backup and community.',
      ].join('\n'),
    );
  });
