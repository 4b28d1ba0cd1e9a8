import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {getEnv} from 'mobx-state-tree';
import {NavigationContainer} from '@react-navigation/native';
import {I18nextProvider} from 'react-i18next';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {SignOutRedirect} from '../components/account/sign_out_redirect';
import {RestoreOffer} from '../components/backup/restore_offer';
import {QueryProvider} from '../components/classrooms/query_provider';
import {IncomingShareHandler} from '../components/courses/incoming_share_handler';
import {DialogHost} from '../components/feedback/dialog_host';
import {ErrorBoundary} from '../components/feedback/error_boundary';
import {ToastHost} from '../components/feedback/toast_host';
import {
  StoreContext,
  useServices,
  useStore,
} from '../components/hooks/store_context';
import {BackgroundCover} from '../components/library/relock_cover';
import '../components/sheets/sheet_registry';
import {DARK_THEMES, LIGHT_THEMES} from '../components/theme/library_themes';
import {ThemeProvider} from '../components/theme/theme_provider';
import {RootStack} from './stacks/RootStack';

// Hides the screens from screen readers while a sheet or a dialog covers them.
const ScreenLayer = observer(function ScreenLayer({children}) {
  const {feedback} = useStore();
  const isCovered =
    feedback.open_sheet_count > 0 || feedback.dialogs.length > 0;
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
});

function Navigation() {
  const {layoutDirection} = useServices();
  const themes = useTheme().dark ? DARK_THEMES : LIGHT_THEMES;
  return (
    <NavigationContainer
      theme={themes.navigation}
      direction={layoutDirection.isRtl() ? 'rtl' : 'ltr'}>
      {/* Flattening this view would let a sheet's zIndex raise it above the toasts. */}
      <View collapsable={false} style={styles.layer}>
        <SheetProvider>
          <ScreenLayer>
            <RootStack />
          </ScreenLayer>
        </SheetProvider>
      </View>
      {/* These open sheets from their effects, so they mount after SheetProvider. */}
      <IncomingShareHandler />
      <RestoreOffer />
      <SignOutRedirect />
    </NavigationContainer>
  );
}

export const Main = observer(function Main({store}) {
  const services = getEnv(store);
  const {appearance} = store.settings;

  useEffect(() => {
    services.appearance.setColorScheme(appearance);
  }, [services, appearance]);

  return (
    <StoreContext value={store}>
      <I18nextProvider i18n={services.i18n}>
        <QueryProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider appearance={appearance}>
                <ErrorBoundary>
                  <Navigation />
                </ErrorBoundary>
                <ToastHost />
                <DialogHost />
                <BackgroundCover />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryProvider>
      </I18nextProvider>
    </StoreContext>
  );
});

const styles = StyleSheet.create({
  layer: {flex: 1},
});
