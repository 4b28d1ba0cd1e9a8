import {useEffect} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Modal, Portal} from 'react-native-paper';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// Paper's Dialog has no prop for its backdrop's label, which is English, so this uses its Modal.
function ConfirmationDialog({dialog, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onClose(false)}
        contentContainerStyle={styles.dialog}>
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {dialog.title}
          </AppText>
          {dialog.message && (
            <AppText color="secondaryText">{dialog.message}</AppText>
          )}
          <View style={styles.actions}>
            {dialog.hasCancel && (
              <ActionButton
                variant="plain"
                label={dialog.cancelLabel ?? t('common.cancel')}
                onPress={() => onClose(false)}
              />
            )}
            <ActionButton
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              label={dialog.confirmLabel ?? t('common.ok')}
              onPress={() => onClose(true)}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

export const DialogHost = observer(function DialogHost() {
  const {feedback} = useStore();
  const [dialog] = feedback.dialogs;
  return (
    dialog && (
      <ConfirmationDialog
        dialog={dialog}
        onClose={isConfirmed => feedback.closeDialog(dialog, isConfirmed)}
      />
    )
  );
});

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '88%',
    alignSelf: 'center',
    borderRadius: 20,
    backgroundColor: colors.raised,
  },
  content: {padding: 24, paddingBottom: 20, gap: 8},
  actions: {
    marginTop: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
