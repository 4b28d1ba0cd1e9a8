import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parsePageNumber} from '../../export/page_range';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {ProgressLine} from '../controls/progress_line';
import {PageRangeFields} from '../export/page_range_fields';
import {usePdfExport} from '../export/use_pdf_export';
import {Banner} from '../feedback/banner';
import {useServices, useStore} from '../hooks/store_context';
import {PageImage} from '../pages/page_image';
import {createThemedStyles} from '../theme/theme';
import {Sheet, useCloseSheet} from './sheet';

const THUMBNAIL_WIDTH = 64;
// In a shorter window, the summary would push the page range out of view.
const MIN_SUMMARY_WINDOW_HEIGHT = 520;

function NoteSummary({title, pages}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <PageImage
        pageId={pages[0].id}
        revision={pages[0].revision}
        width={THUMBNAIL_WIDTH}
        style={styles.thumbnail}
      />
      <View style={styles.summaryText}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('export.summary', {count: pages.length})}
        </AppText>
      </View>
    </View>
  );
}

export function ExportPdfSheet({payload: {noteId}}) {
  const {t} = useTranslation();
  const {pdf_export: pdfExport} = useStore();
  const {repositories} = useServices();
  const closeSheet = useCloseSheet();
  const styles = useStyles();
  const [note] = useState(() => repositories.notes.getNote(noteId));
  const [pages] = useState(() => pdfExport.listPages(noteId));
  const {progress, errorMessage, exportAndShare, cancelExport} =
    usePdfExport(noteId);
  const {control, handleSubmit} = useForm({
    defaultValues: {
      hasRange: false,
      firstPageText: '1',
      lastPageText: String(pages.length),
    },
  });
  const {height} = useWindowDimensions();
  const isExporting = progress !== null;
  const showsRange = !isExporting && pages.length > 1;
  const showsSummary = !showsRange || height >= MIN_SUMMARY_WINDOW_HEIGHT;

  const submitForm = handleSubmit(async values => {
    const range = values.hasRange
      ? [values.firstPageText, values.lastPageText].map(text =>
          parsePageNumber(text, pages.length),
        )
      : undefined;
    if (await exportAndShare(range)) {
      closeSheet();
    }
  });

  const footer = isExporting ? (
    <ActionButton
      variant="secondary"
      label={t('common.cancel')}
      onPress={cancelExport}
    />
  ) : (
    <ActionButton icon="share" label={t('export.share')} onPress={submitForm} />
  );

  return (
    <Sheet title={t('library.exportPdf')} footer={footer}>
      {showsSummary && <NoteSummary title={note.title} pages={pages} />}
      {errorMessage && <Banner isError icon="warning" message={errorMessage} />}
      {isExporting && (
        <View style={styles.progress}>
          <AppText aria-live="polite" variant="label">
            {t('export.creating')}
          </AppText>
          <ProgressLine fraction={progress} label={t('export.creating')} />
        </View>
      )}
      {showsRange && (
        <PageRangeFields control={control} pageCount={pages.length} />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 16},
  thumbnail: {
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  summaryText: {flex: 1, gap: 4},
  progress: {gap: 8},
}));
