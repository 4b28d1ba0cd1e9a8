import {FrameRecorder} from '../../src/rendering/frame_recorder';

function recordSpiedFrame(recorder) {
  return jest.spyOn(
    recorder.recordFrame(() => {}),
    'dispose',
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('FrameRecorder', () => {
  it('disposes a picture only some time after it was replaced', () => {
    const recorder = new FrameRecorder();
    const disposeFirst = recordSpiedFrame(recorder);
    const disposeSecond = recordSpiedFrame(recorder);

    jest.advanceTimersByTime(2000);
    recorder.recordFrame(() => {});

    expect(disposeFirst).toHaveBeenCalledTimes(1);
    expect(disposeSecond).not.toHaveBeenCalled();
  });

  it('disposes the last picture some time after it is disposed itself', () => {
    const recorder = new FrameRecorder();
    const disposePicture = recordSpiedFrame(recorder);

    recorder.dispose();

    expect(disposePicture).not.toHaveBeenCalled();
    jest.advanceTimersByTime(2000);
    expect(disposePicture).toHaveBeenCalledTimes(1);
  });
});
