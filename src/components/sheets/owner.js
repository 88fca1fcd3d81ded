import {useTranslation} from 'react-i18next';
import {EVERYONE_OWNER} from '../../stores/models/task_owner';
import {useStore} from '../app_context';
import Chip from '../chip';
import {editDisplayName} from '../people/display_name';
import NameForm from '../people/name_form';
import {useCloseSheet} from './sheet';

/** Resolves with the name of a task's new owner, or null for no owner. */
export default function OwnerSheet({briefId, currentOwner}) {
  const {t} = useTranslation();
  const {settings} = useStore();
  const closeSheet = useCloseSheet();
  const isEveryone = currentOwner?.name === EVERYONE_OWNER;

  async function selectCurrentUser() {
    if (!settings.displayName) {
      await editDisplayName(settings);
    }
    if (settings.displayName) {
      closeSheet(settings.displayName);
    }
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
