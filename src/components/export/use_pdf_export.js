import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';

// progress is a fraction while an export runs, and otherwise null. Unmounting cancels the export.
export function usePdfExport(noteId) {
  const {t} = useTranslation();
  const {pdf_export: pdfExport, feedback} = useStore();
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    setProgress(null);
  }

  // Resolves to true once the share sheet has closed.
  async function exportAndShare(range) {
    cancelExport();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setErrorMessage(null);
    setProgress(0);
    try {
      const file = await pdfExport.createPdfFile({
        noteId,
        range,
        signal,
        onProgress: setProgress,
      });
      if (file.missingImageCount > 0) {
        await feedback.showAlert({
          title: t('export.missingImages', {count: file.missingImageCount}),
          message: t('export.missingImagesMessage'),
        });
      }
      if (signal.aborted) {
        await pdfExport.deletePdfFile(file);
        return false;
      }
      await pdfExport.sharePdfFile(file);
      return true;
    } catch (error) {
      if (!signal.aborted) {
        setErrorMessage(feedback.getErrorMessage(error));
        setProgress(null);
      }
      return false;
    }
  }

  return {progress, errorMessage, exportAndShare, cancelExport};
}
