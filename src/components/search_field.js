import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, radii, spacing} from '../theme';
import Icon from './icon';
import IconButton from './icon_button';
import TextInput from './text_input';

export default function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="clear"
          iconSize={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: {flex: 1},
}));
