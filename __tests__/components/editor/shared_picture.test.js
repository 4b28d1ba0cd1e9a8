import {makeMutable} from 'react-native-reanimated';
import {SharedPicture} from '../../../src/components/editor/shared_picture';
import {recordPicture} from '../../../src/rendering/skia_objects';

function drawNothing() {}

function showFirstPicture() {
  const emptyPicture = recordPicture(drawNothing);
  const sharedValue = makeMutable(emptyPicture);
  const sharedPicture = new SharedPicture(sharedValue, emptyPicture);
  sharedPicture.drawPicture(drawNothing);
  return {
    sharedPicture,
    disposeFirst: jest.spyOn(sharedValue.get(), 'dispose'),
  };
}

// In Jest, timers run the UI thread's queue.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SharedPicture', () => {
  it('keeps a replaced picture while the UI thread is busy', async () => {
    const {sharedPicture, disposeFirst} = showFirstPicture();

    sharedPicture.drawPicture(drawNothing);
    await Promise.resolve();

    expect(disposeFirst).not.toHaveBeenCalled();
  });

  it.each([
    ['replaced', sharedPicture => sharedPicture.drawPicture(drawNothing)],
    ['cleared', sharedPicture => sharedPicture.clearPicture()],
  ])(
    'disposes a %s picture once the UI thread has run',
    async (_, removePicture) => {
      const {sharedPicture, disposeFirst} = showFirstPicture();

      removePicture(sharedPicture);
      await jest.advanceTimersByTimeAsync(0);

      expect(disposeFirst).toHaveBeenCalledTimes(1);
    },
  );
});
