import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useServices, useStore} from '../../components/app_context';
import {useToast} from '../../components/toast';
import i18next, {activateLanguage} from '../../i18n';
import {isRightToLeft} from '../../i18n/languages';

/** Keeps the active catalog equal to the language setting. Returns a function that stops. */
export function watchInterfaceLanguage(store, localeService) {
  return reaction(
    () => store.settings.activeUiLanguage,
    code => activateLanguage(code, localeService),
    {fireImmediately: true},
  );
}

/** Keeps the platform's layout direction equal to that of the interface language. */
export function usePlatformDirection() {
  const store = useStore();
  const {locale} = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      reaction(
        // The platform persists the direction, so it is not set before the stored language is known.
        () => store.isReady && store.settings.activeUiLanguage,
        code => {
          const needsRestart =
            code && locale.setRightToLeft(isRightToLeft(code));
          if (needsRestart) {
            showToast({message: i18next.t('app.restartNeeded', {lng: code})});
          }
        },
        {fireImmediately: true},
      ),
    [store, locale, showToast],
  );
}
