import { type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Cancelled, messageOf, Refusal } from '@/domain/errors';
import { announce } from '@/platform/input';

import { Icon } from '../Icon';
import { Label } from '../Label';
import { SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import { useLayout } from '../useLayout';

const SHOWN_MS = 8000;
/** In a narrower window a toast rides above the row of Trash, Apply or Save as PDF, which it would cover. */
const LOW_FROM_WIDTH = 1100;

interface Toast {
  message: string;
  isError?: boolean;
  /** Lines under the message. A toast that has them stays until it is dismissed. */
  details?: readonly string[];
  onUndo?(): void;
  /** Opens what the message says has been made. */
  onOpen?(): void;
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  announce([toast.message, ...(toast.details ?? [])].join('. '));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

/** Spares a toast with details: a list of skipped files must not go before it has been read. */
export function hideBriefToast(): void {
  if (!useToast.getState().toast?.details?.length) hideToast();
}

/** Tells the person why something did not happen. Cancelled work needs no telling. */
export function showError(error: unknown): void {
  if (error instanceof Cancelled) return;
  const message = error instanceof Refusal ? error.message : `That didn't work: ${messageOf(error)}`;
  showToast({ message, isError: true });
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useToast((state) => state.toast);
  const { width, textScale } = useLayout();
  const bottom = useSafeAreaInsets().bottom + (width < LOW_FROM_WIDTH * textScale ? 84 : 20);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideBriefToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The status region is always there, because screen readers announce only changes to one that they know.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={20} style={[styles.anchor, { bottom }]}>
      <View role="status" style={styles.region}>
        {toast && !toast.isError && <ToastPill toast={toast} />}
      </View>
      {toast?.isError && (
        <View role="alert" style={styles.region}>
          <ToastPill toast={toast} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function ToastPill({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.pill}>
      {toast.isError && <Icon name="alert-circle-outline" color="#FCA5A5" />}
      <ScrollView
        style={styles.text}
        contentContainerStyle={styles.lines}
        tabIndex={toast.details ? 0 : undefined}
      >
        <Label color="onToast">{toast.message}</Label>
        {toast.details?.map((line, index) => (
          <Label key={index} variant="detail" color="onToast">
            {line}
          </Label>
        ))}
      </ScrollView>
      {toast.onUndo && <ToastAction label="Undo" onPress={toast.onUndo} />}
      {toast.onOpen && <ToastAction label="Open" onPress={toast.onOpen} />}
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={hideToast}
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}
      >
        <Icon name="close" color={theme.onToast} size={18} />
      </Pressable>
    </View>
  );
}

function ToastAction({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        hideToast();
        onPress();
      }}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Label variant="row" color="toastAction">
        {label}
      </Label>
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  anchor: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  region: { alignItems: 'center', pointerEvents: 'box-none' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 20,
    paddingRight: 6,
    borderRadius: 26,
    backgroundColor: theme.toast,
    boxShadow: SHADOW.floating,
  },
  text: { flexGrow: 0, flexShrink: 1, maxWidth: 520, maxHeight: 240 },
  lines: { paddingVertical: 14, gap: 4 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
}));
