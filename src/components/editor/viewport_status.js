import {ScrollView, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';
import {useColors} from '../theme/theme';
import {FloatingBar} from './floating_bar';

const SaveStateBanner = observer(function SaveStateBanner({editor}) {
  const {t} = useTranslation();
  const {save_state} = editor;
  if (save_state === 'saved') {
    return null;
  }
  const messages = {
    retrying: t('saving.retrying'),
    recovery_copy: t('saving.recoveryCopy'),
    failed: t('saving.failed'),
  };
  const retryAction = {
    label: t('common.retry'),
    onPress: () => editor.flushChanges(),
  };
  // With large text, the banner can be taller than the viewport.
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.bannerFrame}>
      <Banner
        isError
        icon="warning"
        message={messages[save_state]}
        action={save_state === 'retrying' ? undefined : retryAction}
      />
    </ScrollView>
  );
});

const PasteButton = observer(function PasteButton({editor}) {
  const {t} = useTranslation();
  const {tools, playback} = useStore();
  const isOffered =
    tools.active_tool === 'lasso' &&
    editor.can_paste &&
    !playback.is_review_mode;
  return (
    isOffered && (
      <FloatingBar>
        <ActionButton
          variant="plain"
          icon="paste"
          label={t('selection.paste')}
          onPress={() => editor.pasteClipboard()}
        />
      </FloatingBar>
    )
  );
});

const ZoomButton = observer(function ZoomButton({camera, taps}) {
  const {t} = useTranslation();
  const zoom = camera.zoomPercent / 100;

  function handlePress() {
    camera.zoomAtCenter(1 / camera.zoom);
    taps.startDoubleTapGuard();
  }

  return (
    zoom > 1 && (
      <FloatingBar>
        <ActionButton
          variant="plain"
          label={t('viewport.zoom', {zoom})}
          accessibilityHint={t('viewport.fitWidth')}
          onPress={handlePress}
        />
      </FloatingBar>
    )
  );
});

const PageCounter = observer(function PageCounter({editor}) {
  const {t} = useTranslation();
  const colors = useColors();
  const total = editor.pages.length;
  return (
    total > 1 && (
      <View
        aria-hidden
        style={[styles.counter, {backgroundColor: colors.surface}]}>
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.counterText}>
          {t('viewport.pageCounter', {
            number: editor.current_page_index + 1,
            total,
          })}
        </AppText>
      </View>
    )
  );
});

// What floats over the pages without moving with them. A selection's controls take its space.
export const ViewportStatus = observer(function ViewportStatus({
  editor,
  camera,
  taps,
}) {
  return (
    <View style={styles.layer}>
      <SaveStateBanner editor={editor} />
      {!editor.is_selection_visible && (
        <>
          <View style={styles.buttons}>
            <PasteButton editor={editor} />
            <ZoomButton camera={camera} taps={taps} />
          </View>
          <PageCounter editor={editor} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 12, gap: 8, pointerEvents: 'box-none'},
  bannerFrame: {flexGrow: 0},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  counter: {
    marginTop: 'auto',
    marginEnd: 12,
    alignSelf: 'flex-end',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  counterText: {writingDirection: 'ltr'},
});
