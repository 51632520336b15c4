import { signInTherapist } from '@server/testing/callers';
import { look } from './support/look';
import { button, field, heading, press, sheet, text } from './support/screen';
import { expect, test } from './support/test';
import { addDraft, onServer, openAsTherapist, openTab, recordWords } from './support/therapist';
import { recordWord, VOICE } from './support/voice';

test('Add word fills in the sounds, takes a correction and a sound of its own, then records', async ({
  device,
  server,
}) => {
  const [page, ann] = [await device({ microphone: VOICE }), await signInTherapist(server)];
  await openAsTherapist(page, ann);
  await openTab(page, 'Library');
  await press(page, 'Add word', 'Record');
  await expect(text(page, 'Type a word.')).toBeVisible();
  await field(page, 'Word').fill('zibbo');
  await look(page, 'add-word');
  await press(page, /a guess/, 'Correct the sounds', 'Remove sound 1, z', 's as in sun');
  await look(page, 'correct-sounds');
  await press(page, 'Done', 'Name a sound');
  await field(page, 'Name of the sound').fill('soft s');
  await press(page, 'Add');
  await look(page, 'sounds');
  await press(page, 'Save');
  await expect(field(page, 'Word')).toHaveValue('zibbo');
  await press(page, 'Record');
  await recordWord(page);
  await press(page, 'Done');
  await expect(heading(page, 'soft s')).toBeVisible();
  await expect
    .poll(() => onServer(ann, 'words'))
    .toMatchObject([
      { text: 'zibbo', sounds: ['s', 'ɪ', 'b', 'oʊ'], ownSounds: ['soft s'], audioFileId: expect.any(String) },
    ]);
});

test('the Library groups by sound, searches, and names the lists that a change touches', async ({ device, server }) => {
  const [page, ann] = [await device(), await signInTherapist(server)];
  const words = await recordWords(ann, ['phone', 'fish', 'knee', 'pig', 'ice cream', 'W'.repeat(60)]);
  await ann.publish('Sent last week', words.slice(0, 2));
  await addDraft(ann, 'Next week', ['Phone', 'fish']);
  await openAsTherapist(page, ann);
  await look(page, 'therapist-lists');
  await openTab(page, 'Library');
  await look(page, 'library');
  await press(page, 'All sounds');
  await look(page, 'library-sounds');
  await page.getByRole('radio', { name: '/f/ · 2' }).click();
  await expect(button(page, /^Hear /)).toHaveCount(2);
  await field(page, 'Search words').fill('PHÓ');
  await expect(button(page, /^Hear /)).toHaveCount(1);
  await press(page, /^phone/);
  await look(page, 'library-word');
  await press(page, 'Re-record');
  await expect(sheet(page)).toContainText(/new recording: “Next week”.*keep the one they have: “Sent last week”/);
  await press(page, 'Cancel', /^phone/, 'Delete');
  await expect(sheet(page)).toContainText(/drafts: “Next week”.*published lists: “Sent last week”/);
  await press(page, 'Delete');
  await expect(heading(page, 'Nothing found')).toBeVisible();
  await expect
    .poll(async () =>
      Object.fromEntries((await onServer(ann, 'lists')).map(({ title, words }) => [title, words.length])),
    )
    .toEqual({ 'Sent last week': 2, 'Next week': 1 });
});

test('a published list plays its words, goes to several children, and is edited as a new draft', async ({
  device,
  server,
}) => {
  const [page, ann] = [await device(), await signInTherapist(server)];
  const list = await ann.publish('Week 1', await recordWords(ann, ['cat', 'key', 'cow']));
  await ann.addChild('M.K.');
  await openAsTherapist(page, ann);
  await press(page, /^Week 1/);
  const download = page.waitForResponse(`**/audio/${list.words[1].audioFileId}`);
  await press(page, 'Hear key');
  expect((await download).status()).toBe(200);
  await look(page, 'published-list');
  await press(page, 'Send to children', 'Add child');
  await field(page, 'Label').fill('Bo');
  await press(page, 'Save');
  await page.getByRole('checkbox', { name: /M\.K\./ }).click();
  await look(page, 'send');
  await button(page, 'Send to 2 children').dblclick({ delay: 40 });
  await expect(text(page, 'Sent to Bo and M.K.')).toBeVisible();
  await expect
    .poll(() => onServer(ann, 'children'))
    .toMatchObject([{ assignedListIds: [list.id] }, { assignedListIds: [list.id] }]);

  await button(page, 'Edit as a new draft').dblclick({ delay: 40 });
  await expect(button(page, 'Send to children')).toHaveCount(0);
  await press(page, 'Back', 'Duplicate Week 1');
  await expect(heading(page, 'Lists')).toHaveCount(0);
  await press(page, 'Back');
  await button(page, /^Week 1 3 words/)
    .last()
    .click();
  await press(page, 'Delete list', 'Delete');
  await expect(heading(page, 'Lists')).toBeVisible();
  await expect
    .poll(async () => (await onServer(ann, 'lists')).map(({ title, status }) => `${title} ${status}`).sort())
    .toEqual(['Week 1 (copy) draft', 'Week 1 draft']);
});
