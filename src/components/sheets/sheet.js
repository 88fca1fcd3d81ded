import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions, View} from 'react-native';
import ActionSheet, {
  getSheetStack,
  SheetManager,
  useScrollHandlers,
  useSheetRef,
} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, radii, sizes, spacing, useTheme} from '../../theme';
import Text from '../text';

// Leaves enough of the backdrop uncovered to be pressed.
const MIN_TOP_GAP = 64;
const MODAL_DISMISSAL_DELAY_MS = 80;
const OVERLAY_OPACITIES = {light: 0.4, dark: 0.72};

/** Opens a registered sheet. Resolves with its result, or undefined when it is dismissed. */
export async function openSheet(name, props = {}) {
  const response = await SheetManager.show(name, {payload: props});
  // The library resolves before its modal is dismissed, and iOS would dismiss the next picker or sheet with it.
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, MODAL_DISMISSAL_DELAY_MS));
  }
  return response?.result;
}

export async function closeAllSheets() {
  // iOS dismisses only one of two nested modals that unmount together.
  for (const {id, context} of getSheetStack().reverse()) {
    await SheetManager.hide(id, {context});
  }
}

/** Returns closeSheet(result) for the enclosing sheet. */
export function useCloseSheet() {
  const sheetRef = useSheetRef();
  // The library discards falsy return values, so the result is wrapped.
  return result => sheetRef.current?.hide({result});
}

// The sheet's own ScrollView loses every drag to the sheet: only the legacy view reads `simultaneousHandlers`.
function SheetScrollView(props) {
  return (
    <LegacyScrollView {...useScrollHandlers()} bounces={false} {...props} />
  );
}

/** The frame of every sheet. `header` and `footer` stay in view while `children` scroll. */
export default function Sheet({
  title,
  message,
  header,
  footer,
  isFullHeight,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colorScheme} = useTheme();
  // A second press during the closing animation would repeat the sheet's action.
  const [isClosing, setIsClosing] = useState(false);
  const insets = useSafeAreaInsets();
  const maxHeight =
    useWindowDimensions().height - insets.top - insets.bottom - MIN_TOP_GAP;
  return (
    <ActionSheet
      gestureEnabled
      drawUnderStatusBar={false}
      defaultOverlayOpacity={OVERLAY_OPACITIES[colorScheme]}
      backdropProps={{role: 'button', 'aria-label': t('common.close')}}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onBeforeClose={() => setIsClosing(true)}
      {...sheetProps}>
      <View
        pointerEvents={isClosing ? 'none' : 'auto'}
        style={[styles.body, isFullHeight ? {height: maxHeight} : {maxHeight}]}>
        {header && <View style={styles.header}>{header}</View>}
        <SheetScrollView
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
        </SheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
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
  body: {flexShrink: 1},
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
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  introduction: {gap: spacing.xs, marginBottom: spacing.xs},
}));
