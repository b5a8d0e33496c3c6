export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Takes a function, since secrets can be read only while a request runs. */
export function createSmtpMailer(
  settings: () => { url: string; from: string },
): Mailer {
  return {
    async send(mail) {
      // Only one function sends mail, so the others start without the library.
      const { createTransport } = await import('nodemailer');
      const { url, from } = settings();
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
