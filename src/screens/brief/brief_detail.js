import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../components/app_context';
import SegmentedTabs from '../../components/segmented_tabs';
import {openSheet} from '../../components/sheets/sheet';
import {formatNumber} from '../../i18n/formatters';
import {findSession, getLatestSession} from '../../stores/models/brief_record';
import {spacing} from '../../theme';
import AskTab from './ask/ask_tab';
import BriefHeading from './brief_heading';
import OverviewTab from './overview/overview_tab';
import TasksTab from './tasks_tab';
import PlaybackBanner from './transcript/playback_banner';
import TranscriptTab from './transcript/transcript_tab';
import UpdateBanners from './update_banners';

function buildTabs(t, brief, taskCount) {
  return [
    {key: 'brief', icon: 'briefs', label: t('brief.tabs.brief')},
    {
      key: 'transcript',
      icon: brief.kind === 'meeting' ? 'waveform' : 'document',
      label: t(
        brief.kind === 'meeting' ? 'brief.tabs.transcript' : 'brief.tabs.text',
      ),
    },
    {
      key: 'tasks',
      icon: 'checkCircle',
      label:
        taskCount > 0
          ? `${t('tabs.tasks')} ${formatNumber(taskCount)}`
          : t('tabs.tasks'),
    },
    {key: 'ask', icon: 'question', label: t('brief.tabs.ask')},
  ];
}

export default observer(function BriefDetail({
  brief,
  selectedSession,
  onSelectSession,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {params} = useRoute();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // Only the selected tab is mounted, so these two are kept here.
  const [draftQuestion, setDraftQuestion] = useState('');
  const overviewOffsetRef = useRef(0);

  const tasks = useStore().tasks.getSessionTasks(brief.id, selectedSession?.id);
  const tabs = buildTabs(t, brief, tasks.length);
  const {key: tabKey} = tabs.find(({key}) => key === params.tab) ?? tabs[0];
  const isTyping = isKeyboardVisible && ['ask', 'transcript'].includes(tabKey);
  const transcriptSession =
    findSession(brief, params.sessionId) ??
    selectedSession ??
    getLatestSession(brief);

  async function pickSession() {
    const sessionId = await openSheet('sessionPicker', {
      brief,
      selectedId: selectedSession?.id ?? null,
      offersAll: true,
    });
    if (sessionId !== undefined) {
      onSelectSession(sessionId);
      navigation.setParams({sessionId: undefined, segmentId: undefined});
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <View style={styles.header}>
        {!isTyping && (
          <BriefHeading
            brief={brief}
            selectedSession={selectedSession}
            onPickSession={pickSession}
          />
        )}
        <View style={styles.controls}>
          <SegmentedTabs
            tabs={tabs}
            selectedKey={tabKey}
            onSelect={tab => navigation.setParams({tab, segmentId: undefined})}
          />
          <UpdateBanners brief={brief} />
          {tabKey !== 'transcript' && <PlaybackBanner />}
        </View>
      </View>
      {tabKey === 'brief' && (
        <OverviewTab
          brief={brief}
          selectedSession={selectedSession}
          tasks={tasks}
          scrollOffsetRef={overviewOffsetRef}
          onShowAllSessions={() => onSelectSession(null)}
        />
      )}
      {tabKey === 'transcript' && (
        <TranscriptTab
          key={transcriptSession.id}
          brief={brief}
          session={transcriptSession}
          targetSegmentId={params.segmentId}
        />
      )}
      {tabKey === 'tasks' && (
        <TasksTab
          brief={brief}
          tasks={tasks}
          onAdded={() => onSelectSession(null)}
        />
      )}
      {tabKey === 'ask' && (
        <AskTab
          brief={brief}
          draft={draftQuestion}
          onChangeDraft={setDraftQuestion}
        />
      )}
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs},
  controls: {gap: spacing.md},
});
