import { Platform } from 'react-native';
import native from '../../modules/video-decoder';

/**
 * Keeps a folder, given as a path or a `file://` address, out of iCloud backups. Android's manifest
 * excludes all of the app's data.
 */
export async function excludeFromBackup(directory: string): Promise<void> {
  if (Platform.OS === 'ios') await native.excludeFromBackup(directory);
}
