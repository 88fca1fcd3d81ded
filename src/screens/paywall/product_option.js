import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SummaryCell from '../../components/cells/summary_cell';
import Text from '../../components/text';
import Touchable from '../../components/touchable';
import {formatPercent, formatPrice, joinDetails} from '../../i18n/formatters';
import {createThemedStyles, radii, spacing, useIsLargeText} from '../../theme';

export default function ProductOption({offer, isSelected, ...touchableProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isInline = !useIsLargeText();
  const {period, price, currency, monthlyPrice, savingFraction} = offer;
  const details =
    period === 'month'
      ? t('paywall.billedMonthly')
      : joinDetails([
          t('paywall.monthlyPrice', {
            price: formatPrice(monthlyPrice, currency),
          }),
          savingFraction > 0 &&
            t('paywall.saving', {percent: formatPercent(savingFraction)}),
        ]);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.option,
        isInline && styles.inline,
        isSelected && styles.selected,
      ]}
      {...touchableProps}>
      <SummaryCell
        leading={
          <View style={[styles.radio, isSelected && styles.selectedRadio]} />
        }
        title={t(`paywall.${period}`)}
        details={details}
        style={isInline && styles.summary}
      />
      <Text variant="bodyStrong" style={!isInline && styles.stackedPrice}>
        {formatPrice(price, currency)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    columnGap: spacing.md,
    padding: spacing.lg - 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  inline: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1},
  stackedPrice: {alignSelf: 'flex-end'},
  radio: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRadio: {borderWidth: 7, borderColor: colors.accent},
}));
