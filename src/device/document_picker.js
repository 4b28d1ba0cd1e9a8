import {moveFile} from '@dr.pogodin/react-native-fs';
import {randomUUID} from 'expo-crypto';
import {getDocumentAsync} from 'expo-document-picker';

import {parseFileUri} from './file_paths';
import {writeFileAtomically} from './files';

// react-native-fs has a picker too, but it stops answering once Android recreates the activity.
export const documentPicker = {
  async pickFile() {
    const {canceled, assets} = await getDocumentAsync({
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const path = `cache/picked_files/${randomUUID()}`;
    await writeFileAtomically(path, temporaryPath =>
      moveFile(parseFileUri(assets[0].uri), temporaryPath),
    );
    return path;
  },
};
