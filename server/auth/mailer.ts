import { SIGN_IN_CODE, type RequestCodeReply } from '@contract/auth';
import { createTransport } from 'nodemailer';
import { isLoopback } from '@server/http/caller';

export interface Mailer {
  delivery: RequestCodeReply['delivery'];
  sendCode(email: string, code: string): Promise<void>;
}

export function terminalMailer(print: (line: string) => void): Mailer {
  return { delivery: 'terminal', sendCode: async (email, code) => print(`Sign-in code for ${email}: ${code}`) };
}

export function smtpMailer(url: string, from: string): Mailer {
  const onThisMachine = isLoopback(new URL(url).hostname.replace(/^\[|\]$/g, ''));
  const transport = createTransport({
    url,
    // Codes and the SMTP password never cross a network in the clear.
    requireTLS: !onThisMachine,
    // A local relay offers a self-signed certificate, which could only fail.
    ignoreTLS: onThisMachine,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    delivery: 'email',
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your sign-in code for Speech Therapy Listening',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, within ${SIGN_IN_CODE.minutes} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
