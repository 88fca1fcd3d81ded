import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import ExpandableList from '../../../components/expandable_list';
import Icon from '../../../components/icon';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme';
import SourceLink from './source_link';

const MARKER_ICONS = {
  decisions: {name: 'check', color: 'success', strokeWidth: 2.3},
  concerns: {name: 'warning', color: 'textSecondary'},
};
const MARKER_SIZE = 18;
// A daily stand-up collects hundreds of lines.
const COLLAPSED_LINE_COUNT = 12;

function Marker({sectionName}) {
  const styles = useStyles();
  const height = typography.body.lineHeight * useWindowDimensions().fontScale;
  const iconProps = MARKER_ICONS[sectionName];
  return (
    <View style={[styles.marker, {height}]}>
      {iconProps ? (
        <Icon size={MARKER_SIZE} {...iconProps} />
      ) : (
        <View style={styles.bullet} />
      )}
    </View>
  );
}

export default function LineList({
  brief,
  leadSession,
  sectionName,
  lines,
  onEdit,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const renderLine = line => (
    <View key={line.id} style={styles.row}>
      <Touchable
        accessibilityHint={t('brief.editLine')}
        onPress={() => onEdit(line)}
        style={styles.line}>
        <Marker sectionName={sectionName} />
        <Text style={styles.text}>
          {line.text}
          {line.isEdited && (
            <Text
              variant="caption"
              color="textSecondary">{`  ${t('brief.edited')}`}</Text>
          )}
        </Text>
      </Touchable>
      <SourceLink
        brief={brief}
        leadSession={leadSession}
        line={line}
        style={styles.source}
      />
    </View>
  );
  return (
    <View style={styles.list}>
      <ExpandableList
        items={lines}
        collapsedCount={COLLAPSED_LINE_COUNT}
        renderItem={renderLine}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {paddingBottom: 6},
  // The touch targets overlap a little, which keeps a list as close-set as a printed one.
  row: {flexDirection: 'row', gap: spacing.xs, marginBottom: -6},
  line: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  marker: {width: MARKER_SIZE, alignItems: 'center', justifyContent: 'center'},
  bullet: {
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  text: {flexShrink: 1},
  source: {paddingTop: 11},
}));
