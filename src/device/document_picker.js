import {copyFile, pickFile} from '@dr.pogodin/react-native-fs';
import {randomUUID} from 'expo-crypto';

import {writeFileAtomically} from './files';

export const documentPicker = {
  async pickFile() {
    // A content:// URI on Android and a bookmark:// URI on iOS. copyFile accepts both.
    const [uri] = await pickFile();
    if (!uri) {
      return null;
    }
    const path = `cache/picked_files/${randomUUID()}`;
    await writeFileAtomically(path, temporaryPath =>
      copyFile(uri, temporaryPath),
    );
    return path;
  },
};
