import {useEffect} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {observer} from 'mobx-react';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../hooks/store_context';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and the editor's bottom toolbar.
const BOTTOM_OFFSET = 60;

export const ToastHost = observer(function ToastHost() {
  const {classrooms, feedback} = useStore();
  const insets = useSafeAreaInsets();
  const {toast} = feedback;

  useEffect(() => {
    // Snackbar is a live region, which only Android announces.
    if (toast && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        testID="toast-area"
        style={[styles.toastArea, {marginBottom: classrooms.composer_height}]}>
        {toast && (
          <Snackbar
            key={feedback.toast_count}
            visible
            duration={TOAST_DURATION_MS}
            action={toast.action}
            onDismiss={feedback.dismissToast}
            wrapperStyle={styles.wrapper}>
            {toast.message}
          </Snackbar>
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
  wrapper: {paddingBottom: 0, maxWidth: 560, alignSelf: 'center'},
});
