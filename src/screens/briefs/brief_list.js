import {observer} from 'mobx-react';
import {useDeferredValue, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Badge from '../../components/badge';
import LargeTitle from '../../components/header/large_title';
import SearchField from '../../components/search_field';
import {spacing} from '../../theme';
import BriefRows from './brief_rows';
import FloatingActions from './floating_actions';

/** `selectedId` is the brief or run that the wide layout shows beside the list. */
export default observer(function BriefList({selectedId, scrollRef}) {
  const {t} = useTranslation();
  const {account} = useStore();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [actionsHeight, setActionsHeight] = useState(0);
  const localRef = useRef(null);
  const listRef = scrollRef ?? localRef;

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [listRef, query]);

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
      <BriefRows
        listRef={listRef}
        query={deferredQuery}
        onChangeQuery={setQuery}
        selectedId={selectedId}
        bottomInset={actionsHeight}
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
});
