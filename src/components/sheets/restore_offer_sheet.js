import {useEffect, useEffectEvent, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {TaskProgress} from '../backup/task_progress';
import {BackupCell} from '../cells/backup_cell';
import {RowGroup} from '../cells/row_group';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {Banner} from '../feedback/banner';
import {Illustration} from '../feedback/illustration';
import {useStore} from '../hooks/store_context';
import {Sheet, useCloseSheet} from './sheet';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 640;

// Closes when the store's offer is no longer payload.offerKind.
export const RestoreOfferSheet = observer(function RestoreOfferSheet({
  payload: {offerKind},
}) {
  const {t} = useTranslation();
  const {backup, feedback} = useStore();
  const {height} = useWindowDimensions();
  const closeSheet = useEffectEvent(useCloseSheet());
  const [isAccepting, setAccepting] = useState(false);
  const [error, setError] = useState(null);
  const isAnswered = backup.offer_kind !== offerKind;
  const offer = {
    connect: {
      icon: 'cloudUpload',
      title: t('backup.connectTitle'),
      message: t('backup.connectMessage'),
      acceptLabel: t('backup.connectAccount'),
      onAccept: backup.connectAccount,
    },
    restore: {
      icon: 'cloudDownload',
      title: t('backup.offerTitle'),
      message: t('backup.offerMessage'),
      acceptLabel: t('common.restore'),
      onAccept: backup.restoreFromCloud,
    },
  }[offerKind];

  useEffect(() => {
    if (isAnswered) {
      closeSheet();
    }
  }, [isAnswered]);

  async function acceptOffer() {
    setError(null);
    setAccepting(true);
    await offer.onAccept().catch(setError);
    setAccepting(false);
  }

  return (
    <Sheet
      title={offer.title}
      isDismissable={false}
      footer={
        <>
          <ActionButton
            label={error ? t('common.retry') : offer.acceptLabel}
            disabled={isAccepting || isAnswered}
            onPress={acceptOffer}
          />
          <ActionButton
            variant="plain"
            label={t('backup.notNow')}
            disabled={isAccepting || isAnswered}
            onPress={() => backup.declineOffer()}
          />
        </>
      }>
      {height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration icon={offer.icon} />
      )}
      {error ? (
        <Banner
          isError
          icon="warning"
          message={feedback.getErrorMessage(error)}
        />
      ) : (
        <AppText color="secondaryText">{offer.message}</AppText>
      )}
      {offerKind === 'restore' && (
        <RowGroup footer={!isAccepting && t('backup.offerLater')}>
          {isAccepting ? (
            <TaskProgress activity="restore" />
          ) : (
            backup.offered_backups.map(cloudBackup => (
              <BackupCell
                key={cloudBackup.installationId}
                cloudBackup={cloudBackup}
              />
            ))
          )}
        </RowGroup>
      )}
    </Sheet>
  );
});
