import '../../support/phoneMocks';
import { proposeDancer } from '../../../src/analysis/framing/proposal';
import { WHOLE_FRAME } from '../../../src/analysis/geometry';
import { createTracker } from '../../../src/analysis/tracking';
import { TrackRunner } from '../../../src/stores/trackRunner';
import { createTracks } from '../../../src/stores/tracks';

jest.mock('../../../src/analysis/framing/proposal');
jest.mock('../../../src/analysis/tracking');
jest.mock('../../../src/services/notify');
jest.mock('../../../src/services/database/tracks', () => ({
  readTargets: async () => [],
  insertTarget: async () => {},
  appendFrames: async () => {},
  eraseTargets: async () => {},
}));
jest.mock('../../../src/services/decoder/withFrames', () => ({
  withFrames: (_uri, work) => work({}),
}));

const BOX = { x: 0.4, y: 0.2, w: 0.2, h: 0.6 };
const CLIP = { uri: 'clip', durationMs: 30_000, width: 720, height: 1280, fps: 30, hasAudio: true };
const CROP = { picture: WHOLE_FRAME, action: WHOLE_FRAME };
const AUTO_ZOOM = { proposing: true, maxTargets: 2, redetect: true };

/** The analyses that were asked for. Each runs until it is ended, or its pacer is cancelled. */
let jobs: { name: string; pacer; end(): void; fail(error: Error): void }[];
let tracks;
let runner: TrackRunner;

const job = (name: string, pacer, result: () => unknown) =>
  new Promise((resolve, fail) => jobs.push({ name, pacer, fail, end: () => resolve(result()) }));
const running = () => jobs.at(-1);
const startsOf = pane => tracks.store.getState()[pane].segments.map(s => s.target.startMs);

async function settle() {
  const current = running();
  await current?.pacer.rest().catch(current.fail);
  await new Promise(resolve => setTimeout(resolve));
}

async function finish() {
  running().end();
  await settle();
}

function demand(changes = {}) {
  runner.update({
    clips: { A: CLIP, B: CLIP },
    crops: { A: CROP, B: null },
    wanted: true,
    proposing: false,
    maxTargets: 1,
    redetect: false,
    playheadMs: () => 0,
    ...changes,
  });
}

beforeEach(async () => {
  jobs = [];
  jest
    .mocked(proposeDancer)
    .mockImplementation((_reader, _clip, tMs, _crop, pacer) =>
      job(`propose ${tMs}`, pacer, () => ({ tMs, box: BOX })),
    );
  jest.mocked(createTracker).mockImplementation(({ seed, redetect }) => ({
    state: 'tracking',
    run: (_reader, tMs, pacer) =>
      job(`${redetect ? 'search' : 'track'} ${seed.tMs} to ${tMs}`, pacer, () => [
        { tMs, box: BOX, confidence: 1, cut: false },
      ]),
  }));
  tracks = createTracks('session');
  runner = new TrackRunner(tracks, ['A', 'B']);
  await tracks.load();
  demand();
});
afterEach(() => runner.close());

test('a box is followed to the end, in batches that grow with the lead', async () => {
  tracks.follow('A', { tMs: 0, box: BOX });
  for (let batch = 0; batch < 5; batch++) await finish();
  expect(jobs.map(({ name }) => name)).toEqual(
    [3000, 6000, 12_000, 24_000, 30_000].map(ms => `track 0 to ${ms}`),
  );
  expect(tracks.store.getState().A.segments[0].target.status).toBe('done');
});

test('a new box does not wait for the batch in hand, which is no failure', async () => {
  tracks.follow('A', { tMs: 0, box: BOX });
  demand({ playheadMs: () => 20_000 });
  tracks.follow('A', { tMs: 20_000, box: BOX });
  await settle();
  expect(running().name).toBe('track 20000 to 23000');
  expect(tracks.store.getState().A.segments[0].failed).toBeUndefined();
});

test('a video that cannot be read fails once', async () => {
  tracks.follow('A', { tMs: 0, box: BOX });
  running().fail(new Error('unreadable'));
  await settle();
  expect(tracks.store.getState().A.segments[0].failed).toBe(true);
  expect(jobs).toHaveLength(1);
});

test('tracks that are cleared under Auto-Zoom stay cleared', async () => {
  demand(AUTO_ZOOM);
  for (let batch = 0; batch < 6; batch++) await finish();
  // The store tells the runner at once, and React only with its next render.
  tracks.clear();
  demand({ ...AUTO_ZOOM, proposing: false });
  await finish();
  expect(tracks.store.getState().A).toEqual({ segments: [], proposal: 'none' });
});

test('a box that is drawn during a proposal wins', async () => {
  demand(AUTO_ZOOM);
  tracks.follow('A', { tMs: 5000, box: BOX });
  await finish();
  expect(startsOf('A')).toEqual([5000]);
});

test('a mid-clip proposal gets another before it, but a box drawn in its place does not', async () => {
  const midClip = { ...AUTO_ZOOM, playheadMs: () => 25_000 };
  const workOff = async () => {
    for (let batch = 0; batch < 8; batch++) await finish();
  };
  demand(midClip);
  await workOff();
  expect(startsOf('A')).toEqual([0, 25_000]);

  tracks.clear();
  await finish();
  tracks.follow('A', { tMs: 24_000, box: BOX });
  await workOff();
  expect(startsOf('A')).toEqual([24_000]);
});

test('a dancer who was lost is searched for once Pro comes', async () => {
  demand({ wanted: false });
  const { id } = tracks.follow('A', { tMs: 0, box: BOX });
  tracks.extend('A', id, [], 'lost');
  demand();
  expect(jobs).toHaveLength(0);
  demand({ redetect: true });
  expect(running().name).toBe('search 0 to 3000');
});

test('leaving cancels the batch, and starts and keeps nothing more', async () => {
  tracks.follow('A', { tMs: 0, box: BOX });
  runner.close();
  await expect(running().pacer.rest()).rejects.toThrow();
  await finish();
  expect(jobs).toHaveLength(1);
  expect(tracks.store.getState().A.segments[0].frames).toEqual([]);
});
