import {useEffect} from 'react';
import {reaction} from 'mobx';
import {useStore} from '../hooks/store_context';
import {useCloseSheet} from '../sheets/sheet';

// The user can return to YouTube with the import sheet open. The next link shared from there must
// not appear to have the previous link's summary or error, so it closes the sheet.
export function useCloseOnNewShare(draft, hasUnsavedInput) {
  const {feedback, shares} = useStore();
  const closeSheet = useCloseSheet();

  useEffect(() => {
    function handleShareCountChange(count, previousCount) {
      const hasNewLink =
        count > previousCount && shares.pending_texts[count - 1] !== draft.text;
      const isInUse = hasUnsavedInput || feedback.open_sheet_count > 1;
      if (hasNewLink && draft.has_outcome && !isInUse) {
        closeSheet();
      }
    }
    return reaction(() => shares.pending_texts.length, handleShareCountChange);
  }, [draft, hasUnsavedInput, feedback, shares, closeSheet]);
}
