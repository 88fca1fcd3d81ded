import i18next from 'i18next';
import {MAX_TEXT_LENGTHS} from '../../utils/limits';
import {openSheet} from '../sheets/sheet';

/** Asks for the user's name in meetings, and saves the answer in the `settings` store. */
export async function editDisplayName(settings) {
  const displayName = await openSheet('textPrompt', {
    title: i18next.t('me.name'),
    message: i18next.t('me.nameMessage'),
    label: i18next.t('me.nameLabel'),
    initialValue: settings.displayName ?? '',
    removeLabel: settings.displayName && i18next.t('me.removeName'),
    maxLength: MAX_TEXT_LENGTHS.name,
    autoCapitalize: 'words',
    autoComplete: 'given-name',
  });
  if (displayName !== undefined) {
    settings.updateSettings({displayName});
  }
}
