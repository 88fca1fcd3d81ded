import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme';
import Text from './text';
import Touchable from './touchable';

const DEFAULT_DURATION_MS = 4000;

// Clears the tab bar and the floating controls above it.
const BOTTOM_OFFSET = 144;

const ToastContext = createContext(null);

/** Returns showToast({message, actionLabel, onAction, durationMs}). A toast replaces the last. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.durationMs ?? DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
          <Animated.View
            entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
            style={styles.toast}>
            <Text
              role="status"
              variant="callout"
              color="background"
              style={styles.message}>
              {toast.message}
            </Text>
            {toast.actionLabel && (
              <Touchable onPress={runAction} style={styles.action}>
                <Text variant="calloutStrong" color="background">
                  {toast.actionLabel}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: {flex: 1, padding: spacing.lg},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
