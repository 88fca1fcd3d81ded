import {observer} from 'mobx-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Button from '../../components/button';
import {CardSegment} from '../../components/card';
import BriefCell from '../../components/cells/brief_cell';
import RunCell from '../../components/cells/run_cell';
import EmptyState from '../../components/empty_state';
import {getRunTitle} from '../../components/run_labels';
import SectionLabel from '../../components/section_label';
import {useSyncRefresh} from '../../components/sync_refresh';
import VirtualList from '../../components/virtual_list';
import {formatDate, formatTime} from '../../i18n/formatters';
import {spacing} from '../../theme';
import {normalizeSearchText} from '../../utils/search_text';
import {buildListItems} from './list_items';
import Notices from './notices';

const ListItem = memo(
  ({type, record, period, timestamp, isFirst, isLast, isSelected}) => {
    const {t} = useTranslation();
    if (type === 'header') {
      return (
        <SectionLabel>
          {period === 'month'
            ? formatDate(timestamp, 'month')
            : t(`common.${period}`)}
        </SectionLabel>
      );
    }
    const dateLabel =
      period === 'month'
        ? formatDate(timestamp, 'short')
        : formatTime(timestamp);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {type === 'run' ? (
          <RunCell run={record} dateLabel={dateLabel} isSelected={isSelected} />
        ) : (
          <BriefCell
            brief={record}
            dateLabel={dateLabel}
            isSelected={isSelected}
          />
        )}
      </CardSegment>
    );
  },
);

/** The runs and briefs that match `query`, in date groups. */
export default observer(function BriefRows({
  query,
  onChangeQuery,
  selectedId,
  bottomInset,
  listRef,
}) {
  const {t} = useTranslation();
  const {briefs, runs, today} = useStore();
  const refreshProps = useSyncRefresh();
  const searchText = normalizeSearchText(query);
  const items = buildListItems({
    runs: runs.briefRuns.filter(run =>
      normalizeSearchText(getRunTitle(run)).includes(searchText),
    ),
    briefs: briefs.searchBriefs(query),
    today,
  });
  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({item: {key, ...itemProps}}) => (
        <ListItem {...itemProps} isSelected={key === selectedId} />
      )}

      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomInset + spacing.gutter,
      }}
      ListHeaderComponent={<Notices />}
      ListEmptyComponent={
        <EmptyState
          icon="searchOff"
          tone="neutral"
          title={t('common.noResults')}
          message={t('briefs.noResults', {query: query.trim()})}
          style={styles.noResults}>
          <Button
            title={t('common.clearSearch')}
            variant="plain"
            onPress={() => onChangeQuery('')}
          />
        </EmptyState>
      }
      {...refreshProps}
    />
  );
});

const styles = StyleSheet.create({
  noResults: {marginTop: spacing.xxl},
});
