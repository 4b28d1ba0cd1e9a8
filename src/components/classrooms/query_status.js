import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {Banner} from '../feedback/banner';
import {EmptyState} from '../feedback/empty_state';
import {LoadingState} from '../feedback/loading_state';
import {useStore} from '../hooks/store_context';
import {ReadableColumn} from './readable_column';

// Fills the screen while a query has no data to show.
export const QueryPlaceholder = observer(function QueryPlaceholder({query}) {
  const {t} = useTranslation();
  const {device, feedback} = useStore();
  if (device.is_offline && !query.isFetching) {
    return (
      <EmptyState icon="offline" message={t('errors.network_unreachable')} />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="warning"
        message={feedback.getErrorMessage(query.error)}>
        <ActionButton
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return <LoadingState />;
});

// Says why cached data is read-only.
export const ReadOnlyBanner = observer(function ReadOnlyBanner({query}) {
  const {t} = useTranslation();
  const {device} = useStore();
  const retryAction = {
    label: t('common.retry'),
    onPress: () => query.refetch(),
  };
  return (
    <ReadableColumn isPadded>
      {device.is_offline ? (
        <Banner icon="offline" message={t('classrooms.offline')} />
      ) : (
        <Banner
          icon="cloudOff"
          message={t('classrooms.unreachable')}
          action={retryAction}
        />
      )}
    </ReadableColumn>
  );
});
