import {ScrollView, View} from 'react-native';
import {createThemedStyles, radii, shadows, sizes, spacing} from '../theme';
import Text from './text';
import Touchable from './touchable';

const TRACK_INSET = 3;

/** `tabs` is [{key, label}]. The track scrolls when the labels do not fit. */
export default function SegmentedTabs({tabs, selectedKey, onSelect, style}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {tabs.map(({key, label}) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={styles.target}>
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  variant="calloutStrong"
                  color={isSelected ? 'text' : 'textSecondary'}
                  maxFontSizeMultiplier={1.5}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  content: {flexGrow: 1},
  target: {flexGrow: 1, minHeight: sizes.touchTarget, padding: TRACK_INSET},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field - TRACK_INSET,
  },
  selected: {backgroundColor: colors.surface, ...shadows.raised},
}));
