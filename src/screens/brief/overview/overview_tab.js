import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Text from '../../../components/text';
import {
  getLatestSession,
  getVisibleSections,
  listEmptySectionNames,
  SECTION_NAMES,
} from '../../../stores/models/brief_record';
import {spacing} from '../../../theme';
import {getSectionTitle} from '../labels';
import {UnnamedOwnerPrompt} from '../speaker_naming';
import {LanguageBanners, SessionBanner} from './notices';
import {LineSection, Section} from './section';
import TaskPreview from './task_preview';

/** `scrollOffsetRef` keeps the scroll position while the user checks a line in the transcript. */
export default function OverviewTab({
  brief,
  selectedSession,
  tasks,
  scrollOffsetRef,
  onShowAllSessions,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const sections = getVisibleSections(brief, selectedSession?.id);
  const filledNames = SECTION_NAMES.filter(name => sections[name].length > 0);
  const emptyNames = listEmptySectionNames(brief, sections);
  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={() =>
        scrollViewRef.current?.scrollTo({
          y: scrollOffsetRef.current,
          animated: false,
        })
      }
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.xl},
      ]}>
      <SessionBanner
        brief={brief}
        selectedSession={selectedSession}
        onShowAll={onShowAllSessions}
      />
      <LanguageBanners brief={brief} />
      <UnnamedOwnerPrompt brief={brief} />
      {filledNames.map(name => (
        <LineSection
          key={name}
          brief={brief}
          leadSession={selectedSession ?? getLatestSession(brief)}
          name={name}
          lines={sections[name]}
        />
      ))}
      {tasks.length > 0 && <TaskPreview tasks={tasks} />}
      {emptyNames.map(name => (
        <Section key={name} title={getSectionTitle(brief, name)}>
          <Text color="textSecondary" style={styles.emptySection}>
            {t('brief.emptySection')}
          </Text>
        </Section>
      ))}
      {filledNames.length > 0 && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.hint}>
          {t('brief.editHint')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: 10},
  emptySection: {alignSelf: 'flex-start', paddingVertical: spacing.xs},
  hint: {marginTop: spacing.md},
});
