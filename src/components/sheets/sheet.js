import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionSheet, {
  getSheetStack,
  ScrollView,
  SheetManager,
  useSheetRef,
} from 'react-native-actions-sheet';
import {createThemedStyles, radii, sizes, spacing} from '../../theme';
import Text from '../text';

/** Opens a registered sheet. Resolves with its result, or undefined when it is dismissed. */
export async function openSheet(name, props = {}) {
  const response = await SheetManager.show(name, {payload: props});
  return response?.result;
}

export function closeAllSheets() {
  // Closing the first sheet also unmounts those opened from it.
  const [firstSheet] = getSheetStack();
  if (firstSheet) {
    SheetManager.hide(firstSheet.id, {context: firstSheet.context});
  }
}

/** Returns closeSheet(result) for the enclosing sheet. */
export function useCloseSheet() {
  const sheetRef = useSheetRef();
  // The library discards falsy return values, so the result is wrapped.
  return result => sheetRef.current?.hide({result});
}

/** The frame of every sheet. `header` stays in view while `children` scroll. */
export default function Sheet({
  title,
  message,
  header,
  isFullHeight,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ActionSheet
      gestureEnabled
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.45}
      backdropProps={{role: 'button', 'aria-label': t('common.close')}}
      containerStyle={[styles.sheet, isFullHeight && styles.fullHeight]}
      indicatorStyle={styles.indicator}
      {...sheetProps}>
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {title && (
          <View style={styles.introduction}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </View>
        )}
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    maxWidth: sizes.formWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: {height: '88%'},
  indicator: {
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  introduction: {gap: spacing.xs, marginBottom: spacing.xs},
}));
