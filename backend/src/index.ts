import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './services/mailer';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineSecret('MAIL_FROM');

initializeApp();

module.exports = createFunctions({
  mailer: createSmtpMailer(() => ({
    url: smtpUrl.value(),
    from: mailFrom.value(),
  })),
  // No store is chosen, so no receipt is accepted. See docs/releasing.md.
  verifyReceipt: async () => null,
  now: Date.now,
  secrets: { requestCode: [smtpUrl, mailFrom] },
});
