import {useEffect} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Dialog, Portal} from 'react-native-paper';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {useStore} from '../hooks/store_context';

function ConfirmationDialog({dialog, onClose}) {
  const {t} = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={() => onClose(false)} style={styles.dialog}>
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
      </Dialog>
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

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '88%',
    alignSelf: 'center',
    borderRadius: 20,
  },
  content: {paddingHorizontal: 24, paddingBottom: 20, gap: 8},
  actions: {
    marginTop: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
