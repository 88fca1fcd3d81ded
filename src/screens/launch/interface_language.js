import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useServices, useStore} from '../../components/app_context';
import {useToast} from '../../components/toast';
import i18next, {activateLanguage} from '../../i18n';
import {isRightToLeft} from '../../i18n/languages';

/** Keeps the catalog and the platform's layout direction equal to the language setting. */
export function useInterfaceLanguage() {
  const store = useStore();
  const {locale} = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      reaction(
        () => store.settings.activeUiLanguage,
        code => activateLanguage(code, locale),
        {fireImmediately: true},
      ),
    [store, locale],
  );

  useEffect(
    () =>
      reaction(
        // The platform persists the direction, so it is not set before the stored language is known.
        () => store.isReady && store.settings.activeUiLanguage,
        code => {
          const needsRestart =
            code && locale.setRightToLeft(isRightToLeft(code));
          if (needsRestart) {
            showToast({message: i18next.t('app.restartNeeded')});
          }
        },
      ),
    [store, locale, showToast],
  );
}
