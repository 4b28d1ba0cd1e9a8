import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  MAX_ATTACHMENT_MEGABYTES,
  MAX_ATTACHMENTS_PER_POST,
} from '@scrawlback/common/limits.js';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useServices, useStore} from '../hooks/store_context';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

// A note's PDF is named after the note, so a closed notebook hides the name.
const PdfLabel = observer(function PdfLabel({attachment}) {
  const {t} = useTranslation();
  const isHidden = useStore().lock.isClosed(attachment.notebook_id);
  return (
    <>
      <Icon
        name={isHidden ? 'lock' : 'pdf'}
        color={isHidden ? 'secondaryText' : 'danger'}
      />
      <AppText variant="caption" numberOfLines={1}>
        {isHidden ? t('lock.locked') : attachment.file_name}
      </AppText>
    </>
  );
});

function AttachmentPreview({attachment, children}) {
  const {files} = useServices();
  const styles = useStyles();
  if (attachment.mime_type === 'application/pdf') {
    return (
      <View style={[styles.preview, styles.pdfPreview]}>
        <PdfLabel attachment={attachment} />
        {children}
      </View>
    );
  }
  return (
    <View style={styles.preview}>
      <Image
        source={{uri: files.getUri(attachment.path)}}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

export const DraftAttachments = observer(function DraftAttachments({draft}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.previews}>
        {draft.attachments.map((attachment, index) => (
          <AttachmentPreview key={attachment.path} attachment={attachment}>
            {!draft.is_busy && (
              <Touchable
                aria-label={t('composer.removeAttachment', {
                  position: index + 1,
                })}
                onPress={() => draft.removeAttachment(attachment.path)}
                style={styles.removeButton}>
                <View style={styles.removeIcon}>
                  <Icon name="close" size={14} color="onMedia" />
                </View>
              </Touchable>
            )}
          </AttachmentPreview>
        ))}
      </ScrollView>
      <AppText variant="caption" color="secondaryText">
        {t('composer.limits', {
          used: draft.attachments.length,
          limit: MAX_ATTACHMENTS_PER_POST,
          megabytes: MAX_ATTACHMENT_MEGABYTES,
        })}
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: {gap: 4},
  previews: {gap: 8},
  preview: {
    width: 64,
    minHeight: 64,
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  pdfPreview: {
    width: 136,
    padding: 8,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 4,
    alignItems: 'flex-end',
  },
  removeIcon: {
    padding: 4,
    borderRadius: 11,
    backgroundColor: colors.mediaScrim,
  },
}));
