import {useEffect, useState} from 'react';
import {observer} from 'mobx-react';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

// Opens the first launch's offer. One that arrives late waits until it interrupts nothing.
export const RestoreOffer = observer(function RestoreOffer() {
  const {backup, feedback, workspace} = useStore();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const shouldOpenSheet =
    backup.offer_kind !== null &&
    !isSheetOpen &&
    !workspace.editor &&
    feedback.open_sheet_count === 0;

  useEffect(() => {
    if (shouldOpenSheet) {
      setSheetOpen(true);
      showSheet('restoreOffer', {offerKind: backup.offer_kind}).then(() =>
        setSheetOpen(false),
      );
    }
  }, [shouldOpenSheet, backup]);

  return null;
});
