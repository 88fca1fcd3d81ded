import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../i18n/formatters';
import {splitOwnerNames} from '../../stores/models/task_owner';
import {spacing} from '../../theme';
import Avatar from '../avatar';
import {getOwnerLabel, getSpeakerLabel} from './labels';

const MAX_AVATAR_COUNT = 2;

/** The avatar of a speaker, or those of an owner's names. An unidentified speaker shows their number. */
export default function PersonAvatar({speaker, name = speaker.name, size}) {
  if (!name) {
    return (
      <Avatar
        name={getSpeakerLabel(speaker)}
        initial={
          speaker.isCurrentUser ? undefined : formatNumber(speaker.number)
        }
        size={size}
      />
    );
  }
  return (
    <View style={styles.avatars}>
      {splitOwnerNames(name)
        .slice(0, MAX_AVATAR_COUNT)
        .map((ownerName, index) => (
          <Avatar
            key={index}
            name={getOwnerLabel({name: ownerName})}
            size={size}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: {flexDirection: 'row', gap: spacing.xxs},
});
