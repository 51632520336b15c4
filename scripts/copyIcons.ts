// Writes the outlines of the Fluent icons that the app uses. Run `npx tsx scripts/copyIcons.ts` after editing the table.
import { readFileSync, writeFileSync } from 'node:fs';

const FLUENT_NAMES = {
  add: 'add',
  archive: 'archive',
  back: 'arrow-left',
  camera: 'camera',
  child: 'person',
  children: 'people',
  close: 'dismiss',
  delete: 'delete',
  devices: 'phone-tablet',
  done: 'checkmark-circle',
  duplicate: 'copy',
  edit: 'edit',
  filter: 'options',
  forward: 'chevron-right',
  headphones: 'headphones',
  info: 'info',
  less: 'subtract',
  library: 'library',
  link: 'link',
  list: 'text-bullet-list-ltr',
  log: 'calendar-ltr',
  microphone: 'mic',
  offline: 'cloud-off',
  paste: 'clipboard-paste',
  pause: 'pause',
  pick: 'wand',
  play: 'play',
  qr: 'qr-code',
  redo: 'arrow-counterclockwise',
  reminder: 'alert',
  search: 'search',
  send: 'send',
  settings: 'settings',
  share: 'share',
  signOut: 'sign-out',
  stop: 'stop',
  therapist: 'person-voice',
  tick: 'checkmark',
  unfold: 'chevron-down',
  unlink: 'link-dismiss',
  warning: 'warning',
};

const { icons } = JSON.parse(readFileSync(require.resolve('@iconify-json/fluent/icons.json'), 'utf8')) as {
  icons: Record<string, { body: string } | undefined>;
};

const outlines = Object.entries(FLUENT_NAMES).map(([ours, theirs]) => {
  const paths = [...(icons[`${theirs}-24-filled`]?.body ?? '').matchAll(/ d="([^"]+)"/g)];
  if (paths.length !== 1) throw new Error(`Fluent has no single-path icon "${theirs}".`);
  return [ours, paths[0]?.[1]];
});

writeFileSync('app/design-system/primitives/icons.json', `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`);
