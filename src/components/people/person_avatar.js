import {formatNumber} from '../../i18n/formatters';
import Avatar from '../avatar';
import {getOwnerLabel} from './labels';

/** The avatar of an owner or a speaker. An unidentified speaker shows their number. */
export default function PersonAvatar({speaker, name = speaker.name, size}) {
  const isIdentified = Boolean(name) || speaker.isCurrentUser;
  return (
    <Avatar
      name={getOwnerLabel({name, speaker})}
      initial={isIdentified ? undefined : formatNumber(speaker.number)}
      size={size}
    />
  );
}
