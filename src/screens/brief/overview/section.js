import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../../components/app_context';
import {openSheet} from '../../../components/sheets/sheet';
import Text from '../../../components/text';
import {useToast} from '../../../components/toast';
import {spacing} from '../../../theme';
import {getSectionTitle} from '../labels';
import KeyNumbers from './key_numbers';
import LineList from './line_list';
import Summary from './summary';

const CONTENT_COMPONENTS = {summary: Summary, keyNumbers: KeyNumbers};

export function Section({title, children}) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The section `name` of a brief, whose lines can be corrected or removed. */
export function LineSection({brief, leadSession, name, lines}) {
  const {t} = useTranslation();
  const {briefs} = useStore();
  const showToast = useToast();
  const title = getSectionTitle(brief, name);
  const Content = CONTENT_COMPONENTS[name] ?? LineList;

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
    <Section title={title}>
      <Content
        brief={brief}
        leadSession={leadSession}
        sectionName={name}
        lines={lines}
        onEdit={editLine}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.sm},
  title: {alignSelf: 'flex-start'},
});
