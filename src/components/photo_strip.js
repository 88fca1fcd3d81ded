import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../theme';
import {MAX_PHOTO_COUNT} from '../utils/limits';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** The thumbnails of a document's pages, in order. */
export default function PhotoStrip({uris, disabled, onAdd, onRemove}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {uris.map((uri, index) => (
        <View key={`${index}-${uri}`} style={styles.page}>
          <Image
            source={{uri}}
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            style={styles.image}
          />
          {!disabled && (
            <Touchable
              aria-label={t('add.removePage', {number: index + 1})}
              onPress={() => onRemove(index)}
              style={styles.removeTarget}>
              <Icon
                name="close"
                size={14}
                color="background"
                strokeWidth={3}
                style={styles.removeIcon}
              />
            </Touchable>
          )}
        </View>
      ))}
      {uris.length < MAX_PHOTO_COUNT && (
        <Touchable
          disabled={disabled}
          onPress={onAdd}
          style={[styles.page, styles.addPage]}>
          <Icon name="add" size={24} color="accent" />
          <Text
            variant="label"
            color="accent"
            isCentered
            maxFontSizeMultiplier={1.4}>
            {t('add.addPage')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  page: {
    width: '31.3%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: {flex: 1},
  addPage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderColor: colors.accentMuted,
    backgroundColor: colors.accentMuted,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    padding: 6,
    paddingStart: spacing.lg,
    paddingBottom: spacing.lg,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
