import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Card from '../../components/card';
import SummaryCell from '../../components/cells/summary_cell';
import Icon from '../../components/icon';
import {getSpeakerLabel} from '../../components/people/labels';
import PersonAvatar from '../../components/people/person_avatar';
import {openSheet} from '../../components/sheets/sheet';
import Touchable from '../../components/touchable';
import {spacing} from '../../theme';

/** Asks who `speaker` of `brief` is, and saves the answer in the `briefs` store. */
export async function askSpeakerName(briefs, brief, speaker) {
  const session = brief.sessions.find(({speakers}) =>
    speakers.includes(speaker),
  );
  const identity = await openSheet('speaker', {
    briefId: brief.id,
    session,
    speaker,
  });
  if (identity) {
    briefs.nameSpeaker(brief.id, speaker.id, identity);
  }
}

/** "Who is this?", for as long as an unnamed speaker has open tasks. */
export const UnnamedOwnerPrompt = observer(({brief, style}) => {
  const {t} = useTranslation();
  const {briefs, tasks} = useStore();
  const owner = tasks.findUnnamedOwner(brief.id);
  if (!owner) {
    return null;
  }
  return (
    <Card style={style}>
      <Touchable
        onPress={() => askSpeakerName(briefs, brief, owner.speaker)}
        style={styles.prompt}>
        <SummaryCell
          leading={<PersonAvatar speaker={owner.speaker} size={36} />}
          title={t('people.whoIsThis')}
          details={t('people.ownedTasks', {
            speaker: getSpeakerLabel(owner.speaker),
            count: owner.taskCount,
          })}
          style={styles.summary}
        />
        <Icon name="chevronForward" size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  prompt: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  summary: {flex: 1},
});
