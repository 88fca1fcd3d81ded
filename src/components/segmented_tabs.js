import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles, radii, shadows, sizes, spacing} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const TRACK_INSET = 3;

/** Returns whether the labels were seen to wrap, and the track's `onLayout` that detects it. */
function useLabelOverflow(tabs) {
  const {width, fontScale} = useWindowDimensions();
  const [overflowingKey, setOverflowingKey] = useState(null);
  const layoutKey = [width, fontScale, ...tabs.map(({label}) => label)].join();

  function detectOverflow({nativeEvent}) {
    if (nativeEvent.layout.height > sizes.touchTarget * 1.5) {
      setOverflowingKey(layoutKey);
    }
  }

  return [overflowingKey === layoutKey, detectOverflow];
}

/** `tabs` is [{key, label, icon}]. When the labels do not fit, the unselected tabs show their icons. */
export default function SegmentedTabs({tabs, selectedKey, onSelect}) {
  const styles = useStyles();
  const [isOverflowing, detectOverflow] = useLabelOverflow(tabs);
  return (
    <View
      role="tablist"
      onLayout={detectOverflow}
      style={[styles.track, !isOverflowing && styles.wrapping]}>
      {tabs.map(({key, label, icon}) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {isOverflowing && !isSelected ? (
                <Icon name={icon} color="textSecondary" />
              ) : (
                <Text
                  variant="calloutStrong"
                  color={isSelected ? 'text' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.5}>
                  {label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  wrapping: {flexWrap: 'wrap'},
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: TRACK_INSET,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - TRACK_INSET,
  },
  selected: {backgroundColor: colors.surfaceRaised, ...shadows.raised},
}));
