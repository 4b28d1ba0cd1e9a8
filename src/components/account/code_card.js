import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {useServices, useStore} from '../hooks/store_context';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';

// An invite or recovery code with Copy and Share. children are further buttons.
export function CodeCard({
  label,
  code,
  shareText = code,
  isLarge = false,
  children,
}) {
  const {t} = useTranslation();
  const {clipboard, shareOut} = useServices();
  const {feedback} = useStore();
  const styles = useStyles();

  function copyCode() {
    clipboard.writeText(code);
    feedback.showToast(t('account.codeCopied'));
  }

  return (
    <View style={styles.card}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText
        selectable
        variant="title"
        style={[styles.code, isLarge && styles.largeCode]}>
        {code}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          variant="plain"
          icon="copy"
          label={t('common.copy')}
          onPress={copyCode}
        />
        <ActionButton
          variant="plain"
          icon="share"
          label={t('common.share')}
          onPress={() =>
            feedback.runReportingErrors(() => shareOut.shareText(shareText))
          }
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingTop: 16,
    paddingBottom: 4,
    borderRadius: CORNER_RADIUS,
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.accentSurface,
  },
  code: {paddingHorizontal: 12, textAlign: 'center', writingDirection: 'ltr'},
  largeCode: {fontSize: 34, lineHeight: 44, letterSpacing: 6},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
}));
