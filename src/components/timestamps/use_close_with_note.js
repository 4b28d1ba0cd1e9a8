import {useEffect, useEffectEvent} from 'react';
import {reaction} from 'mobx';
import {useStore} from '../hooks/store_context';
import {useCloseSheet} from '../sheets/sheet';

// Closes a sheet that shows a note's content when that note closes, as when its notebook relocks.
export function useCloseWithNote() {
  const {workspace} = useStore();
  const closeSheet = useEffectEvent(useCloseSheet());
  useEffect(
    () =>
      reaction(
        () => workspace.editor,
        () => closeSheet(),
      ),
    [workspace],
  );
}
