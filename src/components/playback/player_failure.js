import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {AlertText} from '../feedback/alert_text';
import {useStore} from '../hooks/store_context';
import {createThemedStyles} from '../theme/theme';

function describeFailure(failure, t) {
  switch (failure) {
    case 'offline':
      return {
        icon: 'offline',
        title: t('playback.offlineTitle'),
        message: t('playback.offlineMessage'),
      };
    case 'unavailable':
      return {
        icon: 'videoOff',
        title: t('playback.unavailableTitle'),
        message: t('playback.unavailableMessage'),
      };
    default:
      return {
        icon: 'warning',
        title: t('playback.loadFailedTitle'),
        message: t('playback.loadFailedMessage'),
      };
  }
}

// Replaces a video that cannot be shown.
export function PlayerFailure({failure}) {
  const {t} = useTranslation();
  const {playback, feedback} = useStore();
  const styles = useStyles();
  const {icon, title, message} = describeFailure(failure, t);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.frame}
      contentContainerStyle={styles.content}>
      <View style={styles.titleRow}>
        <Icon name={icon} color="secondaryText" />
        <AlertText message={title} variant="heading" style={styles.title} />
      </View>
      <AppText variant="detail" color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          variant="secondary"
          label={t('common.retry')}
          onPress={() => playback.player.retryLoading()}
        />
        <ActionButton
          variant="secondary"
          icon="external"
          label={t('playback.openInYouTube')}
          onPress={() => feedback.runReportingErrors(playback.openInYouTube)}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {backgroundColor: colors.surface},
  content: {
    flexGrow: 1,
    padding: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  titleRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: {flexShrink: 1},
  message: {textAlign: 'center'},
  actions: {
    marginTop: 8,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
}));
