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

function WindowCover() {
  const styles = useStyles();
  return (
    <Portal>
      <View
        testID="relock-cover"
        style={[StyleSheet.absoluteFill, styles.cover]}
      />
    </Portal>
  );
}

// Hides every screen and sheet in the first frames after a return from the background, until the
// relock is decided.
export const BackgroundCover = observer(function BackgroundCover() {
  const {lock, device} = useStore();
  return (
    device.app_state === 'background' &&
    lock.has_open_notebook && <WindowCover />
  );
});

// Sheets, dialogs and toasts are outside the gate, and those above its screen can show its content.
// This closes them when the notebook relocks, and covers the sheets while they slide out.
export function RelockCover({notebookId}) {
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

  return isClosingSheets && <WindowCover />;
}

const useStyles = createThemedStyles(colors => ({
  cover: {backgroundColor: colors.background},
}));
