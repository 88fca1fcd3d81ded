import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Chip from '../../components/chip';
import {getOwnerLabel} from '../../components/people/labels';
import {joinDetails} from '../../i18n/formatters';
import {
  ALL_OWNERS_FILTER,
  CURRENT_USER_FILTER,
  EVERYONE_OWNER,
} from '../../stores/models/task_owner';
import {spacing} from '../../theme';
import {normalizeSearchText} from '../../utils/search_text';
import {sortByKey} from '../../utils/sorting';

/** Names go in alphabetical order, so that a tick moves no chip, and unnamed speakers last. */
function sortOwnerFilters(filters) {
  const namedFilters = filters.filter(
    ({name}) => name && name !== EVERYONE_OWNER,
  );
  return [
    ...sortByKey(namedFilters, ({name}) => normalizeSearchText(name)),
    ...filters.filter(({name}) => !name),
  ];
}

export default observer(function OwnerFilters({selectedFilter, onSelect}) {
  const {t} = useTranslation();
  const {briefs, settings, tasks} = useStore();
  const filters = [
    {key: ALL_OWNERS_FILTER, label: t('people.everyone')},
    {
      key: CURRENT_USER_FILTER,
      label: t('tasks.mine'),
      name: settings.displayName,
    },
    ...sortOwnerFilters(tasks.ownerFilters),
  ];
  // The selected owner stays listed after their last open task is ticked.
  if (!filters.some(({key}) => key === selectedFilter.key)) {
    filters.push(selectedFilter);
  }

  // "Speaker 1" is another person in each brief, so the brief's title tells them apart.
  const getFilterLabel = filter =>
    filter.label ??
    joinDetails([
      getOwnerLabel(filter),
      filter.speaker && briefs.getBrief(filter.briefId)?.title,
    ]);

  return (
    <FlatList
      horizontal
      data={filters}
      renderItem={({item}) => (
        <Chip
          label={getFilterLabel(item)}
          isSelected={item.key === selectedFilter.key}
          onPress={() => onSelect(item)}
          style={styles.chip}
        />
      )}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  chip: {maxWidth: 260},
  list: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
