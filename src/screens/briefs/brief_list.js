import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Badge from '../../components/badge';
import Button from '../../components/button';
import {CardSegment} from '../../components/card';
import BriefCell from '../../components/cells/brief_cell';
import RunCell from '../../components/cells/run_cell';
import EmptyState from '../../components/empty_state';
import LargeTitle from '../../components/header/large_title';
import {getRunTitle} from '../../components/run_labels';
import SearchField from '../../components/search_field';
import SectionLabel from '../../components/section_label';
import {useSyncRefresh} from '../../components/sync_refresh';
import {formatDate, formatTime} from '../../i18n/formatters';
import {spacing} from '../../theme';
import {normalizeSearchText} from '../../utils/search_text';
import FloatingActions from './floating_actions';
import {buildListItems} from './list_items';
import Notices from './notices';

// With it on, FlashList keeps a row that is added at the top out of view.
const SCROLL_ANCHORING = {disabled: true};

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

/** `selectedId` is the brief or run that the wide layout shows beside the list. */
export default observer(function BriefList({selectedId, listRef}) {
  const {t} = useTranslation();
  const {account, briefs, runs, today} = useStore();
  const refreshProps = useSyncRefresh();
  const [query, setQuery] = useState('');
  const [actionsHeight, setActionsHeight] = useState(0);
  const items = buildListItems({
    runs: runs.briefRuns.filter(run =>
      normalizeSearchText(getRunTitle(run)).includes(
        normalizeSearchText(query),
      ),
    ),
    briefs: briefs.searchBriefs(query),
    today,
  });

  return (
    <View style={styles.screen}>
      <LargeTitle title={t('tabs.briefs')}>
        {account.runsLeft !== null && (
          <Badge label={t('briefs.runsLeft', {count: account.runsLeft})} />
        )}
      </LargeTitle>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('briefs.search')}
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({item: {key, ...itemProps}}) => (
          <ListItem {...itemProps} isSelected={key === selectedId} />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: actionsHeight + spacing.gutter,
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
              onPress={() => setQuery('')}
            />
          </EmptyState>
        }
        {...refreshProps}
      />
      <FloatingActions
        onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  search: {marginHorizontal: spacing.gutter, marginVertical: spacing.xs},
  noResults: {marginTop: spacing.xxl},
});
