import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {getErrorMessage} from '../services/errorMessages';
import {statusColors, type StatusTone} from '../theme/colors';
import {BOTTOM_BAR_HEIGHT, radius, spacing} from '../theme/metrics';
import {Banner} from './Banner';
import {useKeyboardHeight} from './useKeyboardHeight';

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 6000;

export const showToast = (tone: StatusTone, message: string) => {
  const visibilityTime =
    tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
  Toast.show({type: 'banner', text1: message, props: {tone}, visibilityTime});
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = (error: unknown) =>
  showToast('error', getErrorMessage(error));

const toastConfig: ToastConfig = {
  banner: ({
    text1,
    isVisible,
    props: {tone},
  }: ToastConfigParams<{tone: StatusTone}>) =>
    isVisible && (
      <View style={[styles.toast, {borderColor: statusColors[tone].text}]}>
        <Banner tone={tone} message={text1} />
      </View>
    ),
};

/** Shows toasts above the bottom bar. A tap passes through them. */
export const ToastHost = () => {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={toastConfig}
        type="banner"
        position="bottom"
        // The library avoids the keyboard only on iOS.
        avoidKeyboard={false}
        bottomOffset={bottomInset + BOTTOM_BAR_HEIGHT + spacing.md}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  host: {pointerEvents: 'none'},
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radius.tile + 1,
    borderWidth: 1,
  },
});
