import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {findVoiceSample} from '../../stores/models/segments';
import {useStore} from '../app_context';
import Chip from '../chip';
import SegmentCard from '../evidence/segment_card';
import {useTranscript} from '../evidence/transcript_access';
import NameForm from '../people/name_form';
import {useCloseSheet} from './sheet';

/** Asks who `speaker` is, and resolves with `{name, isCurrentUser}`. */
export default observer(function SpeakerSheet({briefId, session, speaker}) {
  const {t} = useTranslation();
  const {settings} = useStore();
  const closeSheet = useCloseSheet();
  const isTyping = useKeyboardState(state => state.isVisible);
  const sample = findVoiceSample(
    useTranscript(session.id).segments,
    speaker.id,
  );
  const isIdentified = Boolean(speaker.name) || speaker.isCurrentUser;
  return (
    <NameForm
      title={t(isIdentified ? 'people.renameSpeaker' : 'people.whoIsThis')}
      message={t('people.speakerMessage')}
      briefId={briefId}
      currentName={speaker.name}
      presetChips={
        <Chip
          icon="person"
          label={t('people.thisIsMe')}
          color="accent"
          isSelected={speaker.isCurrentUser}
          onPress={() =>
            closeSheet({
              name: settings.displayName ?? speaker.name,
              isCurrentUser: true,
            })
          }
        />
      }
      removeLabel={isIdentified && t('me.removeName')}
      onSubmit={name => closeSheet({name})}>
      {sample && !isTyping && (
        <SegmentCard session={session} segment={sample} />
      )}
    </NameForm>
  );
});
