import {Skia} from '@shopify/react-native-skia';

// The UI thread may still be drawing a picture for a short time after it was replaced.
const DISPOSAL_DELAY_MS = 1000;
// Large enough for a 500-page note at any zoom.
const RECORDING_RECT = {x: -1e7, y: -1e7, width: 2e7, height: 2e7};

// Records the successive SkPictures of one <Picture>. A picture keeps its tiles' pixels alive,
// so replaced pictures are disposed without waiting for garbage collection.
export class FrameRecorder {
  constructor() {
    this.picture = null;
    this.replacedPictures = [];
  }

  // Returns the picture of drawFrame(canvas). Show it in place of the previous one.
  recordFrame(drawFrame) {
    const recorder = Skia.PictureRecorder();
    drawFrame(recorder.beginRecording(RECORDING_RECT));
    const timeMs = performance.now();
    if (this.picture) {
      this.replacedPictures.push({picture: this.picture, timeMs});
    }
    this.picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    while (timeMs - this.replacedPictures[0]?.timeMs > DISPOSAL_DELAY_MS) {
      this.replacedPictures.shift().picture.dispose();
    }
    return this.picture;
  }

  // Call it when the <Picture> unmounts.
  dispose() {
    const pictures = this.replacedPictures.map(({picture}) => picture);
    pictures.push(this.picture);
    this.picture = null;
    this.replacedPictures = [];
    setTimeout(
      () => pictures.forEach(picture => picture?.dispose()),
      DISPOSAL_DELAY_MS,
    );
  }
}
