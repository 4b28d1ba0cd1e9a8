import {nativeClipboard, nativeShare} from '../../test/device/native_modules';

import {getSharedPayloads} from 'expo-sharing';
import {AppState, Linking, Platform} from 'react-native';

import {clipboard, incomingShares, shareOut} from '../../src/device/sharing';

const LINK = 'https://youtu.be/abcdefghijk';

describe('incomingShares', () => {
  it('returns shared text and URLs, and no files', () => {
    getSharedPayloads.mockReturnValueOnce([
      {shareType: 'text', value: 'Lecture 1', mimeType: 'text/plain'},
      {
        shareType: 'image',
        value: 'file:///thumbnail.jpg',
        mimeType: 'image/jpeg',
      },
      {shareType: 'url', value: LINK, mimeType: 'text/html'},
    ]);

    expect(incomingShares.getSharedTexts()).toEqual(['Lecture 1', LINK]);
  });

  it.each([
    [1, 'active', AppState],
    [0, 'background', AppState],
    [1, {url: 'scrawlback://expo-sharing'}, Linking],
    [0, {url: 'scrawlback://library'}, Linking],
  ])(
    'notifies %i times for the event %j',
    (expectedCallCount, event, emitter) => {
      const listener = jest.fn();
      incomingShares.subscribe(listener);
      const [, emitEvent] = emitter.addEventListener.mock.lastCall;

      emitEvent(event);

      expect(listener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});

describe('shareOut', () => {
  it('opens the share sheet with the URI of the file', async () => {
    const uri = 'file:///app/Caches/scrawlback/Week%201.pdf';

    await shareOut.shareFile({
      path: 'cache/Week 1.pdf',
      mimeType: 'application/pdf',
    });

    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      type: 'application/pdf',
      ...Platform.select({ios: {urls: [uri]}, android: {url: uri}}),
    });
  });

  it('refuses a file outside the cache', async () => {
    await expect(shareOut.shareFile({path: 'documents/a.pdf'})).rejects.toThrow(
      RangeError,
    );
  });

  it('resolves when the user dismisses the share sheet', async () => {
    nativeShare.open.mockResolvedValueOnce({
      success: false,
      message: 'CANCELED',
    });

    await expect(shareOut.shareText('ABC234')).resolves.toBeUndefined();
  });
});

describe('clipboard', () => {
  it('reads the text', async () => {
    nativeClipboard.getString.mockResolvedValueOnce(LINK);

    expect(await clipboard.readText()).toBe(LINK);
  });

  it('writes the text', () => {
    clipboard.writeText('ABC234');

    expect(nativeClipboard.setString).toHaveBeenCalledWith('ABC234');
  });
});
