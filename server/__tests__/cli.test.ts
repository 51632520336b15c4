import { readSettings } from '@server/settings';
import { ok, signInTherapist, therapistAt } from '@server/testing/callers';
import { watchServer } from '@server/testing/serverProcess';
import Sqlite from 'better-sqlite3';
import { spawn, spawnSync } from 'node:child_process';
import { chmodSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { afterTest, realCommand, scratch } from './support';

const command = realCommand();
const MAIL = { SMTP_URL: 'smtps://user:hunter2@mail.example.org', MAIL_FROM: 'Clinic <clinic@example.org>' };
const run = (args, env) =>
  spawnSync(process.execPath, [command.file, ...args], { env, encoding: 'utf8', timeout: 50_000 });

beforeAll(() => {
  const web = join(dirname(command.file), '..', 'web');
  mkdirSync(web);
  writeFileSync(join(web, 'index.html'), 'the app');
});

describe('settings', () => {
  test('by default: loopback, and a SQLite file outside the package', () => {
    const { host, database } = readSettings([], { PORT: '', DATABASE_URL: '' });
    expect(host).toBe('127.0.0.1');
    expect(database.file.endsWith(join('speech-therapy-listening', 'server.sqlite'))).toBe(true);
    expect(database.file.startsWith(join(__dirname, '..'))).toBe(false);
  });

  test('a flag beats the environment, and SMTP allows any host', () => {
    const settings = readSettings(['--port', '81', '--host=0.0.0.0'], {
      ...MAIL,
      PORT: '80',
      TRUSTED_PROXIES: '::1, 10.0.0.0/8',
    });
    expect(settings).toMatchObject({
      port: 81,
      host: '0.0.0.0',
      trustedProxies: ['::1', '10.0.0.0/8'],
      secret: MAIL.SMTP_URL,
    });
  });

  test.each([
    [['--port', '70000'], {}, '--port must be a whole number'],
    [[], { PORT: 'eighty' }, 'PORT must be a whole number'],
    [['--data-dir='], {}, '--data-dir must be'],
    [['--host', '0.0.0.0'], {}, 'needs SMTP_URL'],
    [[], { HOST: '::' }, 'needs SMTP_URL'],
    [[], { SMTP_URL: MAIL.SMTP_URL }, 'MAIL_FROM must be set'],
    [[], { ...MAIL, SMTP_URL: 'https://user:hunter2@example.org' }, 'SMTP_URL must look like'],
    [[], { ...MAIL, MAIL_FROM: 'Clinic' }, 'MAIL_FROM must look like'],
    [[], { DATABASE_URL: 'mysql://user:hunter2@example.org' }, 'DATABASE_URL must look like'],
    [[], { TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list'],
    [[], { TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must list'],
    [[], { SECRET_KEY: 'hunter2' }, 'SECRET_KEY must have'],
    [['--colour'], {}, '--colour'],
  ])('%j %j is refused with "%s"', (args, env, message) => {
    expect(() => readSettings(args, env)).toThrow(message);
    expect(() => readSettings(args, env)).not.toThrow('hunter2');
  });
});

describe('the command', () => {
  test('has --help', () => {
    expect(run(['--help'], { PORT: 'bad' })).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('--data-dir'),
    });
  });

  test('serves the app, stops cleanly, and finds its private data again', async () => {
    const { env, place } = await scratch('sqlite');
    const first = await command.launch(env);
    expect(await (await fetch(first.url)).text()).toBe('the app');
    const account = await signInTherapist(first);
    const child = await account.addChild('M');
    expect(await first.stop('SIGINT')).toBe(0);
    expect([readdirSync(env.DATA_DIR), statSync(place.file).mode & 0o777]).toEqual([['server.sqlite'], 0o600]);

    const second = await command.launch(env);
    expect(await ok(therapistAt(second.url, account).call('GET /children'))).toEqual({ children: [child] });
    expect(await second.stop('SIGTERM')).toBe(0);
  });

  test('makes a restored file private again', async () => {
    const { env, place } = await scratch('sqlite');
    new Sqlite(place.file).close();
    chmodSync(place.file, 0o644);
    await command.launch(env);
    const modes = readdirSync(env.DATA_DIR).map((name) => statSync(join(env.DATA_DIR, name)).mode & 0o777);
    expect(modes).toEqual([0o600, 0o600, 0o600]);
  });

  test('stops when `npm start` is told to', async () => {
    const { env } = await scratch('sqlite');
    const scripts = { start: `true && node "${command.file}"` };
    writeFileSync(join(env.DATA_DIR, 'package.json'), JSON.stringify({ name: 'speech-therapy-listening', scripts }));
    const npm = spawn('npm', ['start', '--', '--port', '0'], {
      cwd: env.DATA_DIR,
      env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...env },
      detached: true,
    });
    let ended = false;
    afterTest(() => ended || process.kill(-npm.pid, 'SIGKILL'));
    const server = await watchServer(npm);
    ended = await server.stop('SIGTERM').then(() => true);
    expect(server.output()).toContain('Stopped.');
  });

  test('names a taken port', async () => {
    const { port } = new URL((await command.launch((await scratch('sqlite')).env)).url);
    const { status, stderr } = run(['--port', port], (await scratch('sqlite')).env);
    expect([status, stderr]).toEqual([1, `Port ${port} is already in use. Choose another with --port.\n`]);
  });

  test.each([
    ['not a database', (file) => writeFileSync(file, 'some other file')],
    [
      'newer version',
      (file) =>
        new Sqlite(file)
          .exec("create table meta (name primary key, value); insert into meta values ('schema_version', '99')")
          .close(),
    ],
  ])('names a data file that it cannot use: %s', async (cause, prepare) => {
    const { env, place } = await scratch('sqlite');
    prepare(place.file);
    const { status, stderr } = run(['--port', '0'], env);
    expect([status, stderr]).toEqual([1, expect.stringMatching(`^Could not open .*server.sqlite: .*${cause}.*\n$`)]);
  });
});
