import { addressOf, button, launch, press, text, willPick } from '../../support/phoneApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';
import { camera } from '../../support/fakeCamera';
import { files, fileSystem } from '../../support/fakePhoneMedia';
import { fakePlayerOf } from '../../support/fakeVideo';

jest.mock('expo-camera', () => jest.requireActual('../../support/fakeCamera'));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  addOrientationChangeListener: () => ({ remove() {} }),
}));
jest.mock('../../../src/services/notify', () => ({
  ...jest.requireActual('../../../src/services/notify'),
  notify: jest.fn(),
}));

const { notify } = jest.requireMock('../../../src/services/notify');
const mediaLibrary = jest.requireMock('expo-media-library');
const SAVED = [['success', 'Saved camera clip (reference not included)']];

/** Fake timers run UI work that was queued during a tick 1 ms late, so later work could overtake it. */
async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTime(1));
}

const reference = () => fakePlayerOf(addressOf('dance.mov'));
const temporaryFiles = () => [...files.keys()].filter(uri => uri.startsWith('file:///cache/'));

const backKey = jest.spyOn(BackHandler, 'addEventListener');
let library: string[];
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const moveTo = (state: AppStateStatus) =>
  act(() => [...appStateListeners].forEach(listener => listener(state)));

async function openCamera() {
  await press('Camera');
  await wait(200);
}

async function startTake() {
  await openCamera();
  await press('Record');
  await wait(3100);
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

beforeEach(async () => {
  library = [];
  notify.mockClear();
  Object.assign(camera, {
    granted: { camera: true, microphone: true },
    failure: null,
    recordings: 0,
  });
  Object.assign(fileSystem.Paths, { cache: 'file:///cache', availableDiskSpace: 1e10 });
  mediaLibrary.requestPermissionsAsync = async () => ({ granted: true });
  mediaLibrary.Asset.create = async (uri: string) => files.has(uri) && library.push(uri);
  await launch();
  await press('Learn');
  willPick('dance.mov', { durationMs: 4000 });
  await press('Video');
  await text(/^0:04/);
  await press('Start');
  await button('Play');
});

test('a double tap on Record makes one take, which starts with the reference', async () => {
  await openCamera();
  expect(screen.getByTestId('camera').props).toMatchObject({ facing: 'front', mirror: true });
  const record = await button('Record');
  await fireEvent.press(record);
  await fireEvent.press(record);
  await wait(2990);
  expect([camera.recordings, reference().playing]).toEqual([0, false]);
  await wait(10);
  expect([camera.recordings, reference().playing]).toEqual([1, true]);

  // Stop comes before the camera has really begun.
  await press('Stop');
  await wait(400);
  expect([library.length, temporaryFiles(), reference().playing]).toEqual([1, [], false]);
  expect(notify.mock.calls).toEqual(SAVED);
});

test('going to the background saves what was recorded', async () => {
  await startTake();
  await wait(1000);
  await moveTo('background');
  await moveTo('active');
  await wait(200);
  expect([library.length, temporaryFiles(), reference().playing]).toEqual([1, [], false]);
  expect(notify.mock.calls).toEqual(SAVED);
  expect(await button('Record')).toBeEnabled();
});

test('going to the background cancels a countdown', async () => {
  await openCamera();
  await press('Record');
  await moveTo('background');
  await wait(3500);
  expect(camera.recordings).toBe(0);
});

test('a take that the system ends is saved, and stops the reference', async () => {
  await startTake();
  await act(async () => camera.finish?.());
  expect([library.length, reference().playing]).toEqual([1, false]);
});

test('leaving the screen while recording saves first', async () => {
  await startTake();
  const [, onBackKey] = backKey.mock.lastCall!;
  await act(async () => void onBackKey());
  await wait(1500);
  expect([library.length, temporaryFiles()]).toEqual([1, []]);
  expect(notify.mock.calls).toEqual(SAVED);
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(await button('Compare')).toBeOnTheScreen();
});

test.each([
  [
    'a failed save',
    () => (mediaLibrary.Asset.create = () => Promise.reject(new Error('Refused'))),
    'couldn’t be saved',
  ],
  ['a failed recording', () => (camera.failure = new Error('Encoder died')), 'recording failed'],
  [
    'a disk that fills up',
    () => {
      camera.failure = new Error('Unknown error');
      fileSystem.Paths.availableDiskSpace = 0;
    },
    'Storage is full',
  ],
])('%s shows the error and deletes the temporary file', async (_, spoil, message) => {
  await startTake();
  await wait(500);
  expect(temporaryFiles()).toHaveLength(1);
  spoil();
  await press('Stop');
  expect(notify.mock.calls).toEqual([['error', expect.stringContaining(message)]]);
  expect([library, temporaryFiles()]).toEqual([[], []]);
});

test('a refused microphone shows the banner, with a way to the system settings', async () => {
  camera.granted.microphone = false;
  await openCamera();
  await text(/needs the camera and microphone/);
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a refusal to save stops the take before its countdown', async () => {
  mediaLibrary.requestPermissionsAsync = async () => ({ granted: false });
  await startTake();
  await text(/permission to add to your photo library/);
  expect(camera.recordings).toBe(0);
});
