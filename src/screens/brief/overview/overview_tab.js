import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../../components/app_context';
import {RowGroup} from '../../../components/card';
import Row from '../../../components/cells/row';
import {openSheet} from '../../../components/sheets/sheet';
import Text from '../../../components/text';
import {useToast} from '../../../components/toast';
import {
  getVisibleSections,
  listEmptySectionNames,
  SECTION_NAMES,
} from '../../../stores/models/brief_record';
import {spacing} from '../../../theme';
import {getSectionTitle} from '../labels';
import {UnnamedOwnerPrompt} from '../speaker_naming';
import KeyNumbers from './key_numbers';
import LineList from './line_list';
import {LanguageBanners, SessionBanner} from './notices';
import Summary from './summary';

const SECTION_COMPONENTS = {summary: Summary, keyNumbers: KeyNumbers};

function Section({brief, name, lines}) {
  const {t} = useTranslation();
  const {briefs} = useStore();
  const showToast = useToast();
  const title = getSectionTitle(brief, name);
  const Content = SECTION_COMPONENTS[name] ?? LineList;

  async function editLine(line) {
    const text = await openSheet('briefLine', {
      brief,
      line,
      label: line.label ?? title,
    });
    if (text !== undefined) {
      briefs.editLine(brief.id, line.id, text);
    }
    if (text === null) {
      showToast({
        message: t('brief.lineRemoved'),
        actionLabel: t('common.undo'),
        onAction: () => briefs.editLine(brief.id, line.id, line.text),
      });
    }
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Content
        brief={brief}
        sectionName={name}
        lines={lines}
        onEdit={editLine}
      />
    </View>
  );
}

/** `scrollOffsetRef` keeps the scroll position while the user checks a line in the transcript. */
export default function OverviewTab({
  brief,
  selectedSession,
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
        <Section key={name} brief={brief} name={name} lines={sections[name]} />
      ))}
      {emptyNames.length > 0 && (
        <RowGroup style={styles.section}>
          {emptyNames.map(name => (
            <Row
              key={name}
              title={getSectionTitle(brief, name)}
              value={t('brief.emptySection')}
            />
          ))}
        </RowGroup>
      )}
      {filledNames.length > 0 && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.section}>
          {t('brief.editHint')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: 10},
  section: {marginTop: spacing.sm},
  title: {alignSelf: 'flex-start'},
});
