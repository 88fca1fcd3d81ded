import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchLanguages} from '../../i18n/languages';
import {RowGroup} from '../card';
import Row from '../cells/row';
import EmptyState from '../empty_state';
import Icon from '../icon';
import SearchField from '../search_field';
import Text from '../text';
import Sheet, {useCloseSheet} from './sheet';

function LanguageGroup({languages, selectedCode, disabled}) {
  const closeSheet = useCloseSheet();
  if (languages.length === 0) {
    return null;
  }
  return (
    <RowGroup role="radiogroup">
      {languages.map(({code, name, englishName}) => (
        <Row
          key={code}
          role="radio"
          aria-label={name}
          aria-checked={code === selectedCode}
          title={name}
          subtitle={englishName === name ? null : englishName}
          disabled={disabled}
          accessory={
            code === selectedCode ? (
              <Icon name="check" color="accent" strokeWidth={2.5} />
            ) : null
          }
          onPress={() => closeSheet(code)}
        />
      ))}
    </RowGroup>
  );
}

/**
 * Resolves with a language code, or "auto" when `autoLabel` is given and picked.
 * With `availableCodes`, the other languages are listed last and disabled.
 */
export default function LanguagePickerSheet({
  title,
  message,
  selectedCode,
  availableCodes,
  autoLabel,
}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const isSelected = ({code}) => code === selectedCode;
  const isAvailable = ({code}) => availableCodes?.includes(code) ?? true;
  const matches = searchLanguages(query);
  const selectableLanguages = [
    ...(autoLabel && query === '' ? [{code: 'auto', name: autoLabel}] : []),
    ...matches.filter(
      language => isAvailable(language) && isSelected(language),
    ),
    ...matches.filter(
      language => isAvailable(language) && !isSelected(language),
    ),
  ];
  const unavailableLanguages = matches.filter(
    language => !isAvailable(language),
  );

  const header = (
    <>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('languages.search')}
      />
    </>
  );
  return (
    <Sheet isFullHeight header={header}>
      {message && (
        <Text variant="callout" color="textSecondary">
          {message}
        </Text>
      )}
      <LanguageGroup
        languages={selectableLanguages}
        selectedCode={selectedCode}
      />
      {unavailableLanguages.length > 0 && (
        <Text role="heading" variant="captionStrong" color="textSecondary">
          {t('languages.unavailable')}
        </Text>
      )}
      <LanguageGroup
        languages={unavailableLanguages}
        selectedCode={selectedCode}
        disabled
      />
      {matches.length === 0 && (
        <EmptyState
          icon="searchOff"
          tone="neutral"
          title={t('common.noResults')}
          message={t('languages.noResults', {query})}
        />
      )}
    </Sheet>
  );
}
