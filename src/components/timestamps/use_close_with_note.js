import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from '../hooks/store_context';
import {useCloseSheet} from '../sheets/sheet';

// For an observer sheet that shows the open note's content. Closes it when that note closes, as
// when a shared link opens another lecture.
export function useCloseWithNote() {
  const {editor} = useStore().workspace;
  const [initialEditor] = useState(editor);
  const closeSheet = useEffectEvent(useCloseSheet());
  const isNoteClosed = editor !== initialEditor;
  useEffect(() => {
    if (isNoteClosed) {
      closeSheet();
    }
  }, [isNoteClosed]);
}
