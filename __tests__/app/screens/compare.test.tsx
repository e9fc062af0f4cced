import {
  addressOf,
  button,
  fileOf,
  launch,
  openRecent,
  PATIENT,
  press,
  restart,
  startCompare,
  text,
  willPick,
  wipeSessions,
} from '../../support/phoneApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { launchImageLibrary } from 'react-native-image-picker';
import { files } from '../../support/fakePhoneMedia';
import { fakePlayerOf, fakePlayers } from '../../support/fakeVideo';
import { photos } from '../../support/phoneMocks';
import { disk } from '../../support/realSqlite';

const readout = () => screen.findByTestId('offset-readout', {}, PATIENT);

beforeEach(async () => {
  disk.failing = null;
  photos.granted = true;
  await wipeSessions();
  await launch();
});

test('a fresh install is empty, and Start waits for both videos', async () => {
  expect(await text('No sessions yet — start Compare or Learn.')).toBeOnTheScreen();
  await press('Compare');
  willPick('a.mov');
  await press('Video A');
  await text(/^0:20/);
  expect(await button('Start')).toBeDisabled();
});

test('a nudge is one of B’s frames, is felt, moves B, and survives a restart', async () => {
  await startCompare({ fps: 25 });
  await press('+1 frame');
  await press('+100 ms');
  expect(await readout()).toHaveTextContent('+0.140 s');
  expect(trigger).toHaveBeenCalledWith('selection');
  const gap = () =>
    fakePlayerOf(addressOf('b.mov')).currentTime - fakePlayerOf(addressOf('a.mov')).currentTime;
  await waitFor(() => expect(gap()).toBeCloseTo(0.14, 2), PATIENT);

  await restart();
  await openRecent();
  expect(await readout()).toHaveTextContent('+0.140 s');
});

test('a silent video disables Sync and says why', async () => {
  await startCompare({ hasAudio: false });
  expect(await button('Sync')).toBeDisabled();
  expect(await text(/Video B has no sound/)).toBeOnTheScreen();
});

test('a deleted video is asked for again, and the rest of the session is kept', async () => {
  await startCompare();
  await press('−100 ms');
  await restart();
  files.delete(fileOf('b.mov'));
  await openRecent();
  await text('Video missing — choose again');
  willPick('another.mov');
  await press('Video B');
  expect(await readout()).toHaveTextContent('−0.100 s');
});

test('a video that goes while it is open gives way to its slot, and the players are released', async () => {
  await startCompare();
  files.delete(fileOf('a.mov'));
  await act(() => fakePlayerOf(addressOf('a.mov')).fail());
  expect(await text('Video missing — choose again')).toBeOnTheScreen();
  expect(fakePlayers).toHaveLength(0);
});

test('deleting a session leaves the user’s videos alone', async () => {
  await startCompare();
  await press('Back');
  const row = await screen.findByTestId('session-row', {}, PATIENT);
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await press('Delete');
  expect(await text(/No sessions yet/)).toBeOnTheScreen();
  expect(files.has(fileOf('a.mov')) && files.has(fileOf('b.mov'))).toBe(true);
});

test('a change that cannot be stored is reported, and goes with the next one', async () => {
  await startCompare();
  disk.failing = /^UPDATE sessions/;
  await press('+100 ms');
  await text(/Couldn’t save that change/);
  disk.failing = null;
  await press('Mirror A');
  await restart();
  await openRecent();
  expect(await readout()).toHaveTextContent('+0.100 s');
});

// Android's picker needs no permission.
if (Platform.OS === 'ios') {
  test('denied photo access is explained, with a way to the system settings', async () => {
    await press('Compare');
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ errorCode: 'permission' });
    await press('Video A');
    await text(/needs access to your photo library/);
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('access that is revoked later is not taken for a deleted video', async () => {
    await startCompare();
    await restart();
    photos.granted = false;
    await openRecent();
    expect(await screen.findAllByText(/needs access/, {}, PATIENT)).toHaveLength(2);
    expect(screen.queryByText('Video missing — choose again')).toBeNull();
  });
}
