import { format } from 'node:util';

const complaints: string[] = [];

// Collected, since React or a library could catch an error thrown from here.
function collect(...message: unknown[]) {
  complaints.push(format(...message));
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(collect);
  jest.spyOn(console, 'warn').mockImplementation(collect);
});

afterEach(() => {
  const logged = [...new Set(complaints.splice(0))];
  if (logged.length > 0) {
    throw new Error(`The test logged:\n\n${logged.join('\n\n')}`);
  }
});
