import { Portal } from '@gorhom/portal';
import { useId, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { useHiddenBackground } from './DialogHost';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import type { StatusTone } from './tones';
import { useAndroidBack } from './useAndroidBack';

interface DialogPanelProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Colours the icon; `danger` also makes the confirm button red. */
  tone?: StatusTone;
  /** Called by the cancel or close button, the backdrop and Android's back button. */
  onClose: () => void;
  confirmAction?: ButtonProps;
  /** Adds an outline button that calls `onClose`, instead of the close button in the header. */
  cancelLabel?: string;
  /** Pinned controls above the buttons, such as a HoldButton. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

/**
 * A modal bottom sheet. It renders in the DialogHost, so `children` read none of a screen's contexts except its
 * language, and their props arrive one render late: bind text inputs with FormField, which holds its own
 * subscription.
 */
export function Dialog({
  isVisible,
  ...panelProps
}: DialogPanelProps & { isVisible: boolean }): ReactElement | null {
  const dialogId = useId();
  const { i18n } = useTranslation();
  if (!isVisible) return null;

  // PortalHost renders its nodes as an array, so the outer element needs a key.
  return (
    <Portal>
      <I18nextProvider key={dialogId} i18n={i18n}>
        <DialogPanel {...panelProps} />
      </I18nextProvider>
    </Portal>
  );
}

/**
 * Moves focus into the dialog before any input in it autofocuses. An open keyboard is dismissed, because
 * KeyboardAvoidingView reacts only to keyboard events that follow its mount.
 */
function focusHeader(header: View | null): void {
  if (!header) return;
  Keyboard.dismiss();
  header.focus();
}

function DialogPanel({
  title,
  message,
  icon,
  tone = 'accent',
  onClose,
  confirmAction,
  cancelLabel,
  footer,
  children,
  testID,
}: DialogPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useAndroidBack(onClose);
  useHiddenBackground();

  const header = (
    <View ref={focusHeader} tabIndex={-1} style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {!cancelLabel && (
        <IconButton icon="close" variant="soft" accessibilityLabel={t('common.close')} onPress={onClose} />
      )}
    </View>
  );
  const actions = (footer || confirmAction || cancelLabel) && (
    <>
      {footer}
      {confirmAction && <Button variant={tone === 'danger' ? 'danger' : 'filled'} {...confirmAction} />}
      {cancelLabel ? <Button variant="outline" label={cancelLabel} onPress={onClose} /> : null}
    </>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      testID={testID}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top }]}
      >
        <Animated.View style={[styles.panel, !isMotionReduced && animations.slideIn]}>
          <Sheet header={header} footer={actions}>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
          </Sheet>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const animations = css.create({
  slideIn: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: 96 }] },
      to: { transform: [{ translateY: 0 }] },
    }),
    animationDuration: 180,
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  backdrop: { overflow: 'hidden', backgroundColor: colors.backdrop },
  overlay: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, marginTop: spacing.lg, pointerEvents: 'box-none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: { flex: 1 },
}));
