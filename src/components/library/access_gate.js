import {useEffect, useEffectEvent} from 'react';
import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {EmptyState} from '../feedback/empty_state';
import {useStore} from '../hooks/store_context';
import {RelockCover} from './relock_cover';

const GatedContent = observer(function GatedContent({
  notebookId,
  onUnlock,
  onBack,
  children,
}) {
  const {t} = useTranslation();
  const {lock} = useStore();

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
  return children;
});

// Renders children only while the notebook is accessible. It prompts when it mounts, and offers
// Unlock after a relock. onDenied runs when the user cancels, fails or chooses Back.
export function AccessGate({notebookId, onDenied, children}) {
  const {lock, feedback} = useStore();
  const navigation = useNavigation();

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
    <>
      <GatedContent
        notebookId={notebookId}
        onUnlock={requestAccess}
        onBack={() => onDenied()}>
        {children}
      </GatedContent>
      <RelockCover notebookId={notebookId} />
    </>
  );
}
