import { afterTest, outcome, start } from '@server/__tests__/support';
import { caller, ok } from '@server/testing/callers';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '../mailer';

const EMAIL = 'therapist@example.org';

async function withMailServer(options = {}, query = '') {
  const inbox = [];
  const smtp = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map((each) => each.address), message: await text(stream) });
      done();
    },
    ...options,
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  afterTest(() => new Promise((resolve) => smtp.close(resolve)));
  const url = `smtp://clinic:p%40ss@127.0.0.1:${smtp.server.address().port}${query}`;
  const server = await start('sqlite', { mailer: smtpMailer(url, 'Clinic <clinic@example.org>') });
  return { inbox, server, ask: (email = EMAIL) => caller(server.url)('POST /auth/request-code', { email }) };
}

test('a code sent through a real SMTP server signs in, and is never logged', async () => {
  const { inbox, server, ask } = await withMailServer();
  expect(await ok(ask())).toEqual({ delivery: 'email' });
  expect(inbox).toEqual([{ to: [EMAIL], message: expect.stringContaining('From: Clinic <clinic@example.org>') }]);
  const [, code] = /code is (\d{6})/.exec(inbox[0].message);
  expect(await outcome(caller(server.url)('POST /auth/verify', { email: EMAIL, code }))).toBe('ok');
  expect(server.logs).toEqual([]);
});

test('an address cannot add recipients or headers', async () => {
  const { inbox, ask } = await withMailServer();
  for (const email of [`${EMAIL}\r\nBcc: b@example.org`, `${EMAIL}, b@example.org`, `"a" <${EMAIL}>`]) {
    expect(await outcome(ask(email))).toBe('bad_request');
  }
  expect(inbox).toEqual([]);
});

test('a refused mail is reported, and logged without the address', async () => {
  const { server, ask } = await withMailServer({
    onRcptTo: ({ address }, _, done) => done(new Error(`<${address}> is unknown`)),
  });
  expect(await outcome(ask())).toBe('mail_failed');
  expect(server.logs).toEqual([expect.stringContaining('(address) is unknown')]);
});

test('where TLS is required, nothing goes to a mail server without it', async () => {
  const { inbox, ask } = await withMailServer({ disabledCommands: ['STARTTLS'] }, '?requireTLS=true');
  expect(await outcome(ask())).toBe('mail_failed');
  expect(inbox).toEqual([]);
});
