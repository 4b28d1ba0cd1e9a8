import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {Snackbar} from 'react-native-paper';
import {useStore} from '../hooks/store_context';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and the editor's bottom toolbar.
const BOTTOM_OFFSET = 60;

export const ToastHost = observer(function ToastHost() {
  const {feedback} = useStore();
  const {toast} = feedback;

  useEffect(() => {
    // Snackbar is a live region, which only Android announces.
    if (toast && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  return (
    toast && (
      <Snackbar
        key={feedback.toast_count}
        visible
        duration={TOAST_DURATION_MS}
        action={toast.action}
        onDismiss={feedback.dismissToast}
        wrapperStyle={styles.wrapper}>
        {toast.message}
      </Snackbar>
    )
  );
});

const styles = StyleSheet.create({
  wrapper: {bottom: BOTTOM_OFFSET, maxWidth: 560, alignSelf: 'center'},
});
