import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { SharedFile } from '../platform';

// File names contain desk and floor labels, such as "A/12".
const RESERVED_PATH_CHARACTERS = /[/\\:*?"<>|#%]/g;

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // On Android, react-native-share's FileProvider exposes the internal cache directory.
  const file = new File(Paths.cache, fileName.replace(RESERVED_PATH_CHARACTERS, '-'));
  file.write(new Uint8Array(content));

  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}
