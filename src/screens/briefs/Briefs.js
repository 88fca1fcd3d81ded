import {useScrollToTop} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import EmptyState from '../../components/empty_state';
import PageIllustration from '../../components/page_illustration';
import {useIsWideLayout} from '../../theme';
import BriefList from './brief_list';
import EmptyBriefs from './empty_briefs';

export default observer(function Briefs() {
  const {t} = useTranslation();
  const {briefs} = useStore();
  const isWide = useIsWideLayout();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (briefs.isListEmpty) {
    return <EmptyBriefs />;
  }
  // In the wide layout, SplitLayout shows the list beside this screen.
  return isWide ? (
    <EmptyState
      illustration={<PageIllustration />}
      title={t('briefs.selectTitle')}
      message={t('briefs.selectMessage')}
    />
  ) : (
    <BriefList scrollRef={listRef} />
  );
});
