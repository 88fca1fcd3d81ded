import {useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../../components/button';
import SegmentCell from '../../../components/cells/segment_cell';
import EmptyState from '../../../components/empty_state';
import SearchField from '../../../components/search_field';
import SectionLabel from '../../../components/section_label';
import VirtualList from '../../../components/virtual_list';
import {spacing} from '../../../theme';
import {findMatchRanges, normalizeSearchText} from '../../../utils/search_text';

function useMatchingSegments(segments, query) {
  const searchTexts = useMemo(
    () => segments.map(({text}) => normalizeSearchText(text)),
    [segments],
  );
  const searchText = normalizeSearchText(query);
  return segments.filter((segment, index) =>
    searchTexts[index].includes(searchText),
  );
}

export default function TranscriptSearch({
  brief,
  session,
  segments,
  onSelect,
  onCancel,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState('');
  const query = useDeferredValue(value.trim());
  const matches = useMatchingSegments(segments, query);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [query]);
  return (
    <>
      <View style={styles.bar}>
        <SearchField
          autoFocus
          value={value}
          onChangeText={setValue}
          placeholder={t(`transcript.search.${brief.kind}`)}
          style={styles.field}
        />
        <Button
          title={t('common.cancel')}
          variant="plain"
          maxFontSizeMultiplier={1.2}
          onPress={onCancel}
        />
      </View>
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={segment => segment.id}
        renderItem={({item}) => (
          <SegmentCell
            session={session}
            segment={item}
            ranges={findMatchRanges(item.text, query)}
            onPress={onSelect}
          />
        )}

        contentContainerStyle={{paddingBottom: insets.bottom + spacing.gutter}}
        ListHeaderComponent={
          query !== '' && matches.length > 0 ? (
            <SectionLabel aria-live="polite" style={styles.count}>
              {t('transcript.resultCount', {count: matches.length})}
            </SectionLabel>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="searchOff"
            tone="neutral"
            title={t('common.noResults')}
            message={t('transcript.noResults', {query})}
            style={styles.empty}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.sm,
  },
  field: {flex: 1},
  count: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
  },
  empty: {marginTop: spacing.xxl},
});
