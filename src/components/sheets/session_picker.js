import {useTranslation} from 'react-i18next';
import {formatDuration, joinDetails} from '../../i18n/formatters';
import {RowGroup} from '../card';
import Row from '../cells/row';
import {getSessionLabel} from '../evidence/labels';
import Icon from '../icon';
import Sheet, {useCloseSheet} from './sheet';

/** Resolves with a session's id, or with null for "All sessions" when `offersAll` is set. */
export default function SessionPickerSheet({brief, selectedId, offersAll}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const options = [
    ...(offersAll ? [{id: null, title: t('brief.allSessions')}] : []),
    ...brief.sessions
      .map(session => ({
        id: session.id,
        title: getSessionLabel(brief, session),
        subtitle: joinDetails([
          formatDuration(session.durationSec),
          session.title,
        ]),
      }))
      .reverse(),
  ];
  return (
    <Sheet title={t('brief.chooseSession')}>
      <RowGroup role="radiogroup">
        {options.map(({id, ...labels}) => (
          <Row
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            accessory={
              id === selectedId && (
                <Icon name="check" color="accent" strokeWidth={2.5} />
              )
            }
            onPress={() => closeSheet(id)}
            {...labels}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
