import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../hooks/store_context';
import {useVoiceOverAnnouncement} from '../hooks/use_voice_over_announcement';
import {CORNER_RADIUS} from '../theme/theme';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and the editor's bottom toolbar.
const BOTTOM_OFFSET = 60;

function Toast({message, action, onDismiss}) {
  useVoiceOverAnnouncement(message);
  return (
    <Snackbar
      visible
      duration={TOAST_DURATION_MS}
      action={action}
      onDismiss={onDismiss}
      // A toast can cover a sheet's controls, so a tap dismisses it.
      onTouchEnd={action ? undefined : onDismiss}
      style={styles.toast}
      wrapperStyle={styles.wrapper}>
      {message}
    </Snackbar>
  );
}

export const ToastHost = observer(function ToastHost() {
  const {classrooms, feedback} = useStore();
  const insets = useSafeAreaInsets();
  const {toast} = feedback;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        testID="toast-area"
        style={[styles.toastArea, {marginBottom: classrooms.composer_height}]}>
        {toast && (
          <Toast
            key={feedback.toast_count}
            {...toast}
            onDismiss={feedback.dismissToast}
          />
        )}
      </View>
      {/* This spacer is always mounted, because it learns the keyboard's height only from events. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, {minHeight: BOTTOM_OFFSET + insets.bottom}]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'box-none'},
  toastArea: {flex: 1, pointerEvents: 'box-none'},
  toast: {borderRadius: CORNER_RADIUS},
  wrapper: {paddingBottom: 0, maxWidth: 560, alignSelf: 'center'},
});
