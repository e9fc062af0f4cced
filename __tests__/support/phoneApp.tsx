// Drives the whole app as a user does, under the ios or the android preset.

import './phoneMocks';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { App } from '../../App';
import { transact } from '../../src/services/database/connection';
import { useSessions } from '../../src/stores/sessions';
import { addVideo, fileSystem, INFO, PHOTOS_FOLDER } from './fakePhoneMedia';
import { fakeDurationsMs } from './fakeVideo';

export const PATIENT = { timeout: 30_000 };

export const button = (name: string | RegExp) => screen.findByRole('button', { name }, PATIENT);
export const press = async (name: string | RegExp) => fireEvent.press(await button(name));
export const text = (shown: string | RegExp) => screen.findByText(shown, {}, PATIENT);

export async function launch() {
  useSessions.setState({}, true);
  await render(<App />);
  await button('Compare');
}

export async function restart() {
  await screen.unmount();
  await act(() => new Promise(resolve => setTimeout(resolve, 50)));
  await launch();
}

export const wipeSessions = () => transact(database => database.execAsync('DELETE FROM sessions'));

/** The address that a video in the user's library has on this platform. */
export const addressOf = (name: string) =>
  Platform.OS === 'ios' ? `ph://${name}` : `content://documents/${name}`;
export const fileOf = (name: string) => addressOf(name).replace('ph://', PHOTOS_FOLDER);

/** Puts a video in the user's library, and makes the system picker answer with it next. */
export function willPick(name: string, changes = {}) {
  const uri = addVideo(fileOf(name), changes);
  fakeDurationsMs.set(addressOf(name), { ...INFO, ...changes }.durationMs);
  if (Platform.OS === 'android') {
    fileSystem.File.pickFileAsync.mockResolvedValueOnce({ result: new fileSystem.File(uri) });
  } else {
    const asset = { id: name, fileName: name, uri: addVideo(`file:///tmp/${name}`, changes) };
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [asset] });
  }
}

export async function startCompare(changesToB = {}) {
  await press('Compare');
  willPick('a.mov');
  await press('Video A');
  willPick('b.mov', changesToB);
  await press('Video B');
  await waitFor(async () => expect(await button('Start')).toBeEnabled(), PATIENT);
  await press('Start');
  await button('Play');
}

export async function openRecent() {
  await fireEvent.press(await screen.findByTestId('session-row', {}, PATIENT));
}
