import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsCompanion} from '../../components/app_context';
import Icon from '../../components/icon';
import Text from '../../components/text';
import Touchable from '../../components/touchable';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useIsCompactLayout,
  useIsWideLayout,
} from '../../theme';
import {useAddActions} from '../add/add_actions';

const BAR_RADIUS = 33;

function SideAction({icon, label, onPress}) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.sideAction}>
      <Icon name={icon} size={isCompact ? 24 : 20} />
      {!isCompact && (
        <Text
          variant="label"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export default function FloatingActions({onLayout}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompanion = useIsCompanion();
  const insets = useSafeAreaInsets();
  // On a phone the tab bar already covers the bottom inset.
  const bottomInset = useIsWideLayout() ? insets.bottom : 0;
  const {uploadAudio, addDocument} = useAddActions();
  return (
    <View
      onLayout={onLayout}
      style={[styles.overlay, {paddingBottom: bottomInset + spacing.md}]}>
      <View style={styles.mask} />
      <View style={styles.bar}>
        <SideAction
          icon="upload"
          label={t('briefs.uploadAudio')}
          onPress={uploadAudio}
        />
        {!isCompanion && (
          <Touchable
            onPress={() =>
              navigation.navigate('Recorder', undefined, {pop: true})
            }
            style={styles.record}>
            <Icon name="microphone" color="onAccent" />
            <Text
              variant="bodyStrong"
              color="onAccent"
              maxFontSizeMultiplier={1.3}>
              {t('briefs.record')}
            </Text>
          </Touchable>
        )}
        <SideAction
          icon="documentAdd"
          label={t('briefs.addDocument')}
          onPress={addDocument}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  // Rows scroll out of view behind the bar, and do not reappear beneath it.
  mask: {
    position: 'absolute',
    top: BAR_RADIUS,
    bottom: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: BAR_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  sideAction: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
  },
  record: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
