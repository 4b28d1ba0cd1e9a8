import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {SheetManager} from 'react-native-actions-sheet';
import {Portal} from 'react-native-paper';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

const SHEET_CLOSE_DURATION_MS = 500;

// Sheets, dialogs and toasts are outside the gate, and those above its screen can show its content.
// Returns whether the sheets that a relock closed are still sliding out.
function useCloseOverlaysOnRelock(notebookId) {
  const {lock, feedback} = useStore();
  const navigation = useNavigation();
  const [isClosingSheets, setIsClosingSheets] = useState(false);

  useEffect(() => {
    function handleAccessChange(hasAccess) {
      if (!hasAccess && navigation.isFocused()) {
        setIsClosingSheets(feedback.open_sheet_count > 0);
        SheetManager.hideAll();
        feedback.dialogs.forEach(dialog => feedback.closeDialog(dialog, false));
        feedback.dismissToast();
      }
    }
    return reaction(() => lock.canAccess(notebookId), handleAccessChange);
  }, [lock, feedback, navigation, notebookId]);

  useEffect(() => {
    if (isClosingSheets) {
      const timeoutId = setTimeout(
        setIsClosingSheets,
        SHEET_CLOSE_DURATION_MS,
        false,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isClosingSheets]);

  return isClosingSheets;
}

// Covers the whole window, so that the first frames after a return from the background show nothing
// of a notebook that is about to relock.
export const RelockCover = observer(function RelockCover({notebookId}) {
  const {lock, device} = useStore();
  const isClosingSheets = useCloseOverlaysOnRelock(notebookId);
  const styles = useStyles();
  const mayRelock =
    device.app_state === 'background' && lock.isLocked(notebookId);
  return (
    (mayRelock || isClosingSheets) && (
      <Portal>
        <View
          testID="relock-cover"
          style={[StyleSheet.absoluteFill, styles.cover]}
        />
      </Portal>
    )
  );
});

const useStyles = createThemedStyles(colors => ({
  cover: {backgroundColor: colors.background},
}));
