import {useTranslation} from 'react-i18next';
import {EVERYONE_OWNER} from '../../stores/models/task_owner';
import {MAX_TEXT_LENGTHS} from '../../utils/limits';
import {useStore} from '../app_context';
import Chip from '../chip';
import NameForm from '../people/name_form';
import {openSheet, useCloseSheet} from './sheet';

/** Resolves with the name of a task's new owner, or null for no owner. */
export default function OwnerSheet({briefId, currentOwner}) {
  const {t} = useTranslation();
  const {settings} = useStore();
  const closeSheet = useCloseSheet();
  const isEveryone = currentOwner?.name === EVERYONE_OWNER;

  async function selectCurrentUser() {
    if (!settings.displayName) {
      const displayName = await openSheet('textPrompt', {
        title: t('me.name'),
        message: t('me.nameMessage'),
        label: t('me.nameLabel'),
        maxLength: MAX_TEXT_LENGTHS.name,
        autoCapitalize: 'words',
      });
      if (!displayName) {
        return;
      }
      settings.updateSettings({displayName});
    }
    closeSheet(settings.displayName);
  }

  return (
    <NameForm
      title={t('tasks.owner')}
      briefId={briefId}
      currentName={isEveryone ? null : currentOwner?.name}
      presetChips={
        <>
          <Chip
            icon="person"
            label={t('people.me')}
            color="accent"
            onPress={selectCurrentUser}
          />
          <Chip
            label={t('people.everyone')}
            color="text"
            isSelected={isEveryone}
            onPress={() => closeSheet(EVERYONE_OWNER)}
          />
        </>
      }
      removeLabel={currentOwner && t('tasks.removeOwner')}
      onSubmit={closeSheet}
    />
  );
}
