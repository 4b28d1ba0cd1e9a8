import {Keyboard, ScrollView, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {MenuButton} from '../controls/menus';
import {Spinner} from '../feedback/spinner';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {ComposerInput} from './composer_input';
import {DraftAttachments} from './draft_attachments';
import {DraftStatus} from './draft_status';

const AttachButton = observer(function AttachButton({draft}) {
  const {t} = useTranslation();
  const {feedback} = useStore();

  async function attachNote() {
    Keyboard.dismiss();
    const noteId = await showSheet('notePicker', {
      title: t('composer.noteAsPdf'),
    });
    const missingImageCount = noteId && (await draft.attachNote(noteId));
    if (missingImageCount > 0) {
      feedback.showToast(t('export.missingImages', {count: missingImageCount}));
    }
  }

  const actions = [
    {
      id: 'photos',
      title: t('composer.photos'),
      icon: 'image',
      onSelect: draft.attachImages,
    },
    {
      id: 'note',
      title: t('composer.noteAsPdf'),
      icon: 'pdf',
      onSelect: attachNote,
    },
  ];
  return (
    <MenuButton
      icon="attach"
      color="accent"
      label={t('composer.attach')}
      actions={actions.map(action => ({...action, isDisabled: draft.is_busy}))}
    />
  );
});

// The draft stays editable while the feed is read-only, so a failed poll does not close the keyboard.
export const Composer = observer(function Composer({
  draft,
  isReadOnly = false,
  minLineCount = 1,
  autoFocus,
  onPosted,
}) {
  const {t} = useTranslation();
  const styles = useStyles();

  async function sendPost() {
    const post = await draft.sendPost();
    if (post) {
      onPosted(post);
    }
  }

  return (
    <View style={styles.composer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}>
        <DraftStatus draft={draft} onRetry={sendPost} />
        {draft.attachments.length > 0 && <DraftAttachments draft={draft} />}
      </ScrollView>
      <View style={styles.inputRow}>
        <AttachButton draft={draft} />
        <ComposerInput
          draft={draft}
          minLineCount={minLineCount}
          autoFocus={autoFocus}
        />
        {draft.is_busy ? (
          <Spinner style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            color="onAccent"
            label={t('composer.send')}
            disabled={isReadOnly || !draft.has_content}
            onPress={sendPost}
            style={styles.sendButton}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  // Above the keyboard of a small screen, the details shrink and the input stays visible.
  composer: {flexShrink: 1, paddingVertical: 8},
  details: {flexGrow: 0},
  detailsContent: {paddingHorizontal: 16, gap: 8},
  inputRow: {
    paddingTop: 4,
    paddingStart: 8,
    paddingEnd: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
  },
  spinner: {width: TOUCH_TARGET, height: TOUCH_TARGET},
  sendButton: {borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.accent},
}));
