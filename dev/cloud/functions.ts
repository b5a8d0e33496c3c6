import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../backend/src/createFunctions';
import { createSmtpMailer } from '../../backend/src/services/mailer';
import { verifyFakeReceipt } from '../standIns/fakeReceipt';
import { LOOPBACK, stackOf } from './stacks';

initializeApp();

module.exports = createFunctions({
  mailer: createSmtpMailer(() => ({
    url: `smtp://${LOOPBACK}:${stackOf(process.env.GCLOUD_PROJECT).ports.smtp}`,
    from: 'Shiftworth <codes@example.com>',
  })),
  verifyReceipt: async receipt => verifyFakeReceipt(receipt),
  now: Date.now,
});
