import {when} from 'mobx';
import {isAlive} from 'mobx-state-tree';
import {yieldToEventLoop} from '../../rendering/time_slicing';
import {AppError} from '../../utils/app_error';

const EDITOR_SLICE_MS = 4;
// Each yield can cost a frame, so slices are longer while no pen needs the thread.
const DEFAULT_SLICE_MS = 32;

// Android runs no timers in the background, where there is also nothing to yield to.
function isOnScreen(root) {
  return isAlive(root) && root.device.app_state !== 'background';
}

function isEditorOnScreen(root) {
  return isOnScreen(root) && root.workspace.editor !== null;
}

function isWriting(root) {
  return isEditorOnScreen(root) && root.workspace.editor.is_writing;
}

// Returns yieldControl(), which a task awaits between its steps. It lets other work run at the end
// of each time slice, waits while the user writes, and rejects once root is destroyed.
export function createYieldControl(root) {
  let sliceStartMs = performance.now();

  function isSliceOver() {
    const sliceMs = root.workspace.editor ? EDITOR_SLICE_MS : DEFAULT_SLICE_MS;
    return performance.now() - sliceStartMs > sliceMs;
  }

  async function waitForNextSlice() {
    const leavingScreen = when(() => !isOnScreen(root));
    await Promise.race([yieldToEventLoop(), leavingScreen]);
    leavingScreen.cancel();
  }

  return async function yieldControl() {
    while (isWriting(root) || (isOnScreen(root) && isSliceOver())) {
      await when(() => !isWriting(root));
      await waitForNextSlice();
      sliceStartMs = performance.now();
    }
    if (!isAlive(root)) {
      throw new AppError('store_destroyed', 'root was destroyed during a task');
    }
  };
}
