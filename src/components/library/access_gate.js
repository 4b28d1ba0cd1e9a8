import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {ActionButton} from '../controls/action_button';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

// Sheets, dialogs and toasts are outside the gate, and those above its screen can show its content.
function useCloseOverlaysOnRelock(notebookId) {
  const {lock, feedback} = useStore();
  const navigation = useNavigation();
  useEffect(
    () =>
      reaction(
        () => lock.canAccess(notebookId),
        hasAccess => {
          if (!hasAccess && navigation.isFocused()) {
            SheetManager.hideAll();
            feedback.dialogs.forEach(dialog =>
              feedback.closeDialog(dialog, false),
            );
            feedback.dismissToast();
          }
        },
      ),
    [lock, feedback, navigation, notebookId],
  );
}

const GatedContent = observer(function GatedContent({
  notebookId,
  onUnlock,
  onBack,
  children,
}) {
  const {t} = useTranslation();
  const {lock, device} = useStore();
  const styles = useStyles();

  if (!lock.canAccess(notebookId)) {
    return (
      <EmptyState
        icon="lock"
        title={t('lock.lockedTitle')}
        message={t('lock.lockedMessage')}>
        <ActionButton
          variant="secondary"
          label={t('common.back')}
          onPress={onBack}
        />
        <ActionButton
          icon="unlock"
          label={t('lock.unlock')}
          onPress={onUnlock}
        />
      </EmptyState>
    );
  }
  // The cover hides the content in the first frames after a return, before the relock is decided.
  const isCovered =
    device.app_state === 'background' && lock.isLocked(notebookId);
  return (
    <>
      {children}
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.cover]} />}
    </>
  );
});

// Renders children only while the notebook is accessible. It prompts when it mounts, and offers
// Unlock after a relock. onDenied runs when the user cancels, fails or chooses Back.
export function AccessGate({notebookId, onDenied, children}) {
  const {lock, feedback} = useStore();
  const navigation = useNavigation();
  useCloseOverlaysOnRelock(notebookId);

  async function requestAccess() {
    const isGranted = await feedback.runReportingErrors(() =>
      lock.requestAccess(notebookId),
    );
    if (!isGranted && navigation.isFocused()) {
      onDenied();
    }
  }

  const requestInitialAccess = useEffectEvent(requestAccess);
  useEffect(() => {
    requestInitialAccess();
  }, [notebookId]);

  return (
    <GatedContent
      notebookId={notebookId}
      onUnlock={requestAccess}
      onBack={() => onDenied()}>
      {children}
    </GatedContent>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {backgroundColor: colors.background},
}));
