import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, types} from 'mobx-state-tree';
import {activateLanguage} from '../locales/i18n';
import {isRtlLanguage, matchLanguage} from '../locales/languages';

const RELOAD_GUARD_KEY = 'direction_reload_target';

export const LanguageStore = types
  .model('LanguageStore', {device_language: 'en'})
  .views(self => ({
    get active_language() {
      return getRoot(self).settings.language ?? self.device_language;
    },
  }))
  .actions(self => {
    const {i18n, keyValueStorage, layoutDirection, locale} = getEnv(self);

    // React Native changes direction only on a reload. The stored guard allows one reload per
    // change, so a device that ignores the request does not reload forever.
    async function applyDirection(isRtl) {
      if (layoutDirection.isRtl() === isRtl) {
        await keyValueStorage.removeItem(RELOAD_GUARD_KEY);
        return;
      }
      const targetDirection = isRtl ? 'rtl' : 'ltr';
      const hasReloaded =
        (await keyValueStorage.getItem(RELOAD_GUARD_KEY)) === targetDirection;
      // While an edit is only in memory, the direction changes at the next launch instead.
      if (!hasReloaded && (await getRoot(self).workspace.flushAllChanges())) {
        await keyValueStorage.setItem(RELOAD_GUARD_KEY, targetDirection);
        await layoutDirection.applyDirection(isRtl);
      }
    }

    function applyLanguage(languageCode) {
      activateLanguage(i18n, languageCode);
      return applyDirection(isRtlLanguage(languageCode)).catch(console.error);
    }

    return {
      initializeStore() {
        self.readDeviceLanguage();
        addDisposer(
          self,
          reaction(() => self.active_language, applyLanguage),
        );
        // Android keeps the process alive when the device language changes.
        addDisposer(
          self,
          reaction(
            () => getRoot(self).device.app_state,
            self.readDeviceLanguage,
          ),
        );
        return applyLanguage(self.active_language);
      },
      readDeviceLanguage() {
        self.device_language = matchLanguage(locale.getLanguageTags());
      },
    };
  });
