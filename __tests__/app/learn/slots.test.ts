import '../../support/phoneMocks';
import '../../../src/locales';
import { createSession, deleteSession } from '../../../src/stores/sessions';
import { addSlot, deleteSlot, loadSlots, renameSlot, useSlots } from '../../../src/stores/slots';
import type { Session } from '../../../src/types/session';
import { INFO } from '../../support/fakePhoneMedia';

let session: Session;
const add = (loopInMs: number | null, loopOutMs: number | null) =>
  addSlot({ ...session, loopInMs, loopOutMs });
const slots = () => useSlots.getState()[session.id] ?? [];

beforeEach(async () => {
  const ref = { ...INFO, assetId: 'dance', uri: 'dance' };
  session = await createSession({ ref, name: 'Dance', thumbnail: '' }, null);
});

test.each([
  [null, 4000, 'unmarked'],
  [1000, null, 'unmarked'],
  [1000, 1499, 'tooShort'],
  [4000, 1000, 'tooShort'],
  [-1, 4000, 'outside'],
  [1000, INFO.durationMs + 1, 'outside'],
  [1000, 1500, null],
  [0, INFO.durationMs, null],
])('marks at %s and %s give %s', async (inMs, outMs, problem) => {
  expect(await add(inMs, outMs)).toBe(problem);
  expect(slots()).toHaveLength(problem ? 0 : 1);
});

test('no burst of taps gets past 20 slots', async () => {
  const problems = await Promise.all(Array.from({ length: 22 }, () => add(0, 1000)));
  expect(problems.filter(Boolean)).toEqual(['tooMany', 'tooMany']);
  expect(slots()).toHaveLength(20);
});

test('slots keep their order through renaming and deleting, and go with their session', async () => {
  for (const inMs of [3000, 1000, 2000]) await add(inMs, 5000);
  await renameSlot(slots()[0], 'Intro');
  await deleteSlot(slots()[1]);
  await add(0, 5000);
  expect(slots().map(slot => slot.name)).toEqual(['Intro', 'Slot 3', 'Slot 4']);
  await deleteSession(session.id);
  await loadSlots(session.id);
  expect(slots()).toEqual([]);
});
