import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../icon_button';

export default function CloseButton({icon = 'close', label}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      iconSize={24}
      label={label ?? t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
