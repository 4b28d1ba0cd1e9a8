import {useEffect, useMemo} from 'react';
import {ActionButton} from '../components/controls/action_button';
import {EmptyState} from '../components/feedback/empty_state';
import {ThemeProvider} from '../components/theme/theme_provider';
import {activateLanguage, createI18n, translateError} from '../locales/i18n';
import {matchLanguage} from '../locales/languages';

// No store exists here, so the screen follows the device's language and appearance.
export function LaunchFailure({error, locale, onRetry}) {
  const i18n = useMemo(() => {
    const instance = createI18n();
    activateLanguage(instance, matchLanguage(locale.getLanguageTags()));
    return instance;
  }, [locale]);

  useEffect(() => console.error(error), [error]);

  return (
    <ThemeProvider>
      <EmptyState
        icon="warning"
        title={i18n.t('failure.launchTitle')}
        message={translateError(i18n, error)}>
        <ActionButton label={i18n.t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ThemeProvider>
  );
}
