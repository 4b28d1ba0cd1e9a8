import {runOnUIAsync} from 'react-native-worklets';
import {recordPicture} from '../../rendering/skia_objects';

// The UI thread runs its queue in order, so every earlier write of a shared value has then arrived.
function waitForUiThread() {
  return runOnUIAsync(() => {
    'worklet';
  });
}

// Fills the shared value of one <Picture>. A picture keeps its tiles' pixels alive, which the
// garbage collector does not see, and the UI thread throws if it reads a disposed picture. So each
// one is disposed as soon as the UI thread has its replacement.
export class SharedPicture {
  constructor(sharedValue, emptyPicture) {
    this.sharedValue = sharedValue;
    this.emptyPicture = emptyPicture;
    this.picture = null;
  }

  drawPicture(drawContent) {
    this.replacePicture(recordPicture(drawContent));
  }

  clearPicture() {
    if (this.picture) {
      this.replacePicture(null);
    }
  }

  replacePicture(picture) {
    const previousPicture = this.picture;
    this.picture = picture;
    this.sharedValue.set(picture ?? this.emptyPicture);
    if (previousPicture) {
      waitForUiThread().then(() => previousPicture.dispose());
    }
  }
}
