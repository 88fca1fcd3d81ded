import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../components/badge';
import {MarkedText} from '../../components/highlighted_text';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {spacing} from '../../theme';

export default function Offer({planName, message, note, benefits}) {
  const {t} = useTranslation();
  return (
    <>
      <Badge tone="accent" label={planName} style={styles.badge} />
      <MarkedText
        role="heading"
        variant="display"
        markup={t('paywall.headline')}
      />
      <View style={styles.message}>
        <Text color="textSecondary">{message}</Text>
        {note && <Text color="textSecondary">{note}</Text>}
      </View>
      {benefits.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon
            name="check"
            color="success"
            strokeWidth={2.4}
            style={styles.check}
          />
          <Text style={styles.benefitText}>
            {t(`paywall.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  message: {marginBottom: spacing.sm},
  benefit: {flexDirection: 'row', gap: spacing.sm},
  check: {marginTop: spacing.xxs},
  benefitText: {flexShrink: 1},
});
