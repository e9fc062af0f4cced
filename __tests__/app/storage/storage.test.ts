import '../../support/phoneMocks';
import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

const FIXTURES = join(__dirname, '../../fixtures');
const TITLE = `Robert'); DROP TABLE sessions;-- 💃 <b>{{day}}</b> "练习"`;
const BOX = { x: 0.25, y: 0.125, w: 0.25, h: 0.5 };
const CROP = { picture: { x: 0.125, y: 0, w: 0.75, h: 1 }, action: BOX };
const FRAMES = [1000, 1100, 1200].map(tMs => ({
  tMs,
  box: BOX,
  confidence: 0.75,
  cut: tMs > 1100,
}));
const STATE = {
  offsetMs: -3042,
  speed: 0.75,
  positionMs: 8016,
  viewMode: 'track',
  layout: 'ghost',
  ghostOpacity: 0.3,
  mirrorA: true,
  framingA: { zoom: 6.5, pan: { x: 0.1, y: -0.2 } },
  framingB: null,
  sideBySideInPortrait: true,
  sideBySideInLandscape: false,
  sound: 'B',
  autoZoom: true,
  dancerShare: 0.6,
  loopInMs: 4000,
  loopOutMs: 9000,
  looping: true,
  studyTools: true,
};
const SLOT = { id: 'slot', name: '副歌 "1"', inMs: 10_000, outMs: 14_000, order: 0 };
const PRO = { isPro: true, productId: 'pro', expiresAt: 4e12, checkedAt: 1.8e12 };

const picked = (id: string) => ({
  name: id,
  thumbnail: `data:image/jpeg;base64,${id}`,
  ref: {
    assetId: id,
    uri: `ph://${id}`,
    durationMs: 30_000,
    width: 720,
    height: 1280,
    fps: 29.97,
    hasAudio: id !== 'b',
  },
});

let folder: string;
let path: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'storage-'));
  path = join(folder, 'app.db');
});
afterEach(() => rmSync(folder, { recursive: true, force: true }));

/** The app's storage as a new launch finds it. */
function launch() {
  jest.resetModules();
  const load = (name: string) => jest.requireActual(`../../../src/${name}`);
  const { disk } = jest.requireActual('../../support/realSqlite');
  disk.path = path;
  const modules = ['connection', 'videos', 'tracks', 'slots', 'entitlement'];
  const app = Object.assign({ disk }, ...modules.map(name => load(`services/database/${name}`)));
  return {
    ...app,
    ...load('stores/sessions'),
    ...load('stores/tracks'),
    ...load('stores/settings'),
  };
}

const stored = app =>
  new Promise(resolve => setTimeout(resolve)).then(() => app.transact(async () => {}));
const sessionsOf = app =>
  Object.values(app.useSessions.getState()).sort((a, b) => a.kind.localeCompare(b.kind));

async function storeEverything() {
  const app = launch();
  const compare = await app.createSession(picked('a'), picked('b'));
  const learn = await app.createSession(picked('a'), null);
  app.updateSession(compare.id, { ...STATE, title: TITLE });
  const tracks = app.createTracks(compare.id);
  tracks.follow('B', { tMs: 1000, box: BOX });
  tracks.extend('B', tracks.store.getState().B.segments[0].target.id, FRAMES, 'lost');
  await app.writeSmartCrop('b', CROP);
  await app.writeSlot({ ...SLOT, sessionId: learn.id });
  await app.saveEntitlement(PRO);
  await stored(app);
  return { app, compare, learn, tracks };
}

async function expectEverything() {
  const app = launch();
  await app.loadSessions();
  const [compare, learn] = sessionsOf(app);
  expect(compare).toMatchObject({
    ...STATE,
    title: TITLE,
    videoA: picked('a').ref,
    videoB: picked('b').ref,
  });
  expect(learn).toMatchObject({ kind: 'learn', title: 'a', videoB: null, speed: 1 });
  const [target] = await app.readTargets(compare.id);
  expect(target).toMatchObject({ pane: 'B', startMs: 1000, initialBox: BOX, status: 'lost' });
  expect(await app.readFrames(target.id)).toEqual(FRAMES);
  expect(await app.readSmartCrop(picked('b').ref)).toMatchObject(CROP);
  expect(await app.readThumbnail('b')).toBe(picked('b').thumbnail);
  expect(await app.readSlots(learn.id)).toMatchObject([SLOT]);
  expect(await app.loadEntitlement()).toEqual(PRO);
}

test('everything that is stored comes back after a restart', async () => {
  await storeEverything();
  if (process.env.WRITE_FIXTURE) copyFileSync(path, join(FIXTURES, process.env.WRITE_FIXTURE));
  await expectEverything();
});

test.each(readdirSync(FIXTURES))('a database from a release opens whole: %s', async name => {
  copyFileSync(join(FIXTURES, name), path);
  await expectEverything();
});

test('deleting a session removes its tracks, and only the videos that no other uses', async () => {
  const { app, compare } = await storeEverything();
  await app.deleteSession(compare.id);
  const file = new DatabaseSync(path);
  expect(file.prepare('SELECT asset_id FROM videos').all()).toMatchObject([{ asset_id: 'a' }]);
  expect(file.prepare('SELECT * FROM track_frames').all()).toHaveLength(0);
});

test('a new take keeps all that belongs to A, and nothing of the old B', async () => {
  const { app, compare, tracks } = await storeEverything();
  tracks.follow('A', { tMs: 0, box: BOX });
  await app.replaceVideo(compare.id, 'B', picked('c'), 'newTake');
  const again = launch();
  await again.loadSessions();
  expect(sessionsOf(again)[0]).toMatchObject({ ...STATE, offsetMs: 0, videoB: picked('c').ref });
  expect(await again.readTargets(compare.id)).toMatchObject([{ pane: 'A' }]);
});

test('picking a video again keeps the tracks of other sessions, unless it has been edited', async () => {
  const { app, compare, tracks } = await storeEverything();
  tracks.follow('A', { tMs: 0, box: BOX });
  await app.createSession(picked('b'), null);
  expect(await app.readTargets(compare.id)).toHaveLength(2);
  await app.createSession({ ...picked('b'), ref: { ...picked('b').ref, durationMs: 9000 } }, null);
  expect(await app.readTargets(compare.id)).toMatchObject([{ pane: 'A' }]);
});

test('redrawing keeps the earlier track, and drops the later one', async () => {
  const { app, compare, tracks } = await storeEverything();
  tracks.follow('B', { tMs: 1150, box: BOX });
  await stored(app);
  const again = launch().createTracks(compare.id);
  await again.load();
  expect(again.store.getState().B.segments).toEqual(tracks.store.getState().B.segments);
  expect(again.store.getState().B.segments.map(({ frames }) => frames.length)).toEqual([2, 0]);
});

test.each([/^INSERT INTO videos/, /^UPDATE sessions/, /^DELETE FROM videos/, /^COMMIT/])(
  'a write that fails at %s changes nothing',
  async statement => {
    const { app, compare } = await storeEverything();
    app.disk.failing = statement;
    await expect(app.replaceVideo(compare.id, 'B', picked('c'), 'newTake')).rejects.toThrow('full');
    expect(app.useSessions.getState()[compare.id].videoB.assetId).toBe('b');
    await expectEverything();
  },
);

test('a write that the app is killed in is rolled back', async () => {
  await storeEverything();
  const dying = new DatabaseSync(path);
  // A cache this small spills the half-done write into the file itself.
  dying.exec(`PRAGMA cache_size = 1; BEGIN; DELETE FROM sessions;
    UPDATE videos SET thumbnail = hex(randomblob(200000))`);
  const copy = join(folder, 'killed.db');
  for (const suffix of ['', '-journal']) copyFileSync(path + suffix, copy + suffix);
  dying.close();
  path = copy;
  await expectEverything();
});

test('a database that is damaged, or from a later release, is refused and left as it is', async () => {
  await storeEverything();
  new DatabaseSync(path).exec('PRAGMA user_version = 999');
  const newer = readFileSync(path);
  const app = launch();
  await expect(app.loadSessions()).rejects.toBeInstanceOf(app.NewerDatabaseError);
  expect(readFileSync(path)).toEqual(newer);

  const damaged = Buffer.from(newer).fill(7, 0, 100);
  writeFileSync(path, damaged);
  await expect(launch().loadSessions()).rejects.toThrow('not a database');
  expect(readFileSync(path)).toEqual(damaged);
});

test('a damaged field of a session takes its default, alone', async () => {
  await storeEverything();
  new DatabaseSync(path).exec(`UPDATE sessions SET player_state =
    CASE kind WHEN 'learn' THEN '{"spe' ELSE json_set(player_state, '$.speed', 9) END`);
  const app = launch();
  await app.loadSessions();
  expect(sessionsOf(app)).toMatchObject([
    { ...STATE, speed: 1 },
    { title: 'a', speed: 1 },
  ]);
});

test.each([
  ['{"language":"zh-Hans","countdownSec":7,"seenTips":3}', 'zh-Hans'],
  ['{"language":', 'system'],
  ['null', 'system'],
])('damaged settings %s keep what can be read', async (text, language) => {
  const app = launch();
  await jest.requireMock('@react-native-async-storage/async-storage').setItem('settings', text);
  await app.loadSettings();
  expect(app.useSettings.getState()).toEqual({
    language,
    autoTips: true,
    countdownSec: 3,
    seenTips: [],
  });
});
