import {useEffect, useState} from 'react';
import {observer} from 'mobx-react';
import {useStore} from '../hooks/store_context';
import {useImportLink} from './use_open_course';

// Shows the import sheet for each shared text in turn.
export const IncomingShareHandler = observer(function IncomingShareHandler() {
  const {feedback, imports, shares} = useStore();
  const importLink = useImportLink();
  const [isHandlingShare, setHandlingShare] = useState(false);
  const sharedText =
    isHandlingShare || imports.draft?.is_open ? null : shares.next_text;

  useEffect(() => {
    async function handleShare() {
      setHandlingShare(true);
      await importLink(sharedText);
      await feedback.runReportingErrors(() => shares.finishShare(sharedText));
      setHandlingShare(false);
    }
    if (sharedText !== null) {
      handleShare();
    }
  }, [sharedText, importLink, feedback, shares]);

  return null;
});
