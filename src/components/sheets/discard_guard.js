import {useTranslation} from 'react-i18next';
import {openSheet, useCloseSheet} from './sheet';

/** Returns a Sheet's `onRequestClose`, which asks before a dismissal discards typed text. */
export function useDiscardGuard(hasChanges) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();

  async function confirmDiscard() {
    const isConfirmed = await openSheet('confirm', {
      title: t('common.discardChanges'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
    }
  }

  return () => {
    if (hasChanges) {
      confirmDiscard();
    }
    return !hasChanges;
  };
}
