import {createEmitter} from './emitter';

export function createFakeIncomingShares() {
  const {subscribe, emitValue} = createEmitter();
  let sharedTexts = [];
  return {
    subscribe,
    getSharedTexts: () => sharedTexts,
    clearSharedTexts() {
      sharedTexts = [];
    },
    simulateShare(text) {
      sharedTexts = [...sharedTexts, text];
      emitValue();
    },
  };
}

export function createFakeShareOut(files) {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile({path, mimeType}) {
      sharedFiles.push({path, mimeType, bytes: await files.readBytes(path)});
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

export function createFakeClipboard() {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    writeText(text) {
      clipboardText = text;
    },
  };
}

export function createFakeLinking() {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async url => openedUrls.push(url),
    openSettings: async () => openedUrls.push('app-settings:'),
  };
}
