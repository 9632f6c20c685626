import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useRef } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { tabIndexFor } from '@/platform/input';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { type ColorRole, GRADIENT, RADIUS, themedStyles, TOUCH_TARGET, useTheme } from './theme';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'header' | 'gradient';

const INK: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  plain: 'secondaryText',
  header: 'onGradient',
  gradient: 'onGradient',
};

const DIMMED_ALPHA = '50';
const DOUBLE_TAP_MS = 500;

export interface ButtonProps {
  /** The accessible name, and the visible text unless `iconOnly`. */
  label: string;
  /** Receives the button's view, to anchor a menu to. */
  onPress(anchor: View | null): void;
  icon?: IconName;
  iconOnly?: boolean;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** It cannot do its work, but a press says why. Only the icon fades, so the label stays readable. */
  dimmed?: boolean;
  /** For work that may end between the two taps, and should not be done twice. */
  ignoresDoubleTap?: boolean;
  /** For a button that stays on, such as a tool. */
  active?: boolean;
  /** False leaves it out of the Tab order, where a parent handles the keys. */
  tabStop?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    icon,
    iconOnly,
    variant = 'plain',
    disabled,
    dimmed,
    ignoresDoubleTap,
    active,
    tabStop = true,
    style,
  } = props;
  const styles = useStyles();
  const theme = useTheme();
  const view = useRef<View>(null);
  const lastPress = useRef(0);
  const press = (): void => {
    if (ignoresDoubleTap && Math.abs(Date.now() - lastPress.current) < DOUBLE_TAP_MS) return;
    lastPress.current = Date.now();
    onPress(view.current);
  };
  const ink = active ? 'accent' : INK[variant];
  return (
    <Pressable
      ref={view}
      role="button"
      aria-label={label}
      aria-pressed={active}
      accessibilityState={{ selected: active }}
      disabled={disabled}
      tabIndex={disabled ? -1 : tabIndexFor(tabStop)}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        !iconOnly && styles.labelled,
        styles[variant],
        active && styles.active,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'gradient' && <Gradient />}
      {icon && <Icon name={icon} color={dimmed ? `${theme[ink]}${DIMMED_ALPHA}` : theme[ink]} />}
      {!iconOnly && (
        <Label
          variant={variant === 'header' || variant === 'plain' ? 'label' : 'row'}
          color={ink}
          style={styles.text}
        >
          {label}
        </Label>
      )}
    </Pressable>
  );
}

/** Fills its parent with the app's diagonal gradient. */
export function Gradient({ radius = RADIUS.control }: { radius?: number }): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  labelled: { paddingHorizontal: 12 },
  text: { flexShrink: 1, textAlign: 'center', userSelect: 'none', position: 'relative' },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.field, borderWidth: 1, borderColor: theme.border },
  danger: { backgroundColor: theme.danger },
  plain: {},
  header: {
    backgroundColor: 'rgba(255, 255, 255, 0.1)',
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.35)',
  },
  gradient: { backgroundColor: GRADIENT[0], minHeight: 52, paddingHorizontal: 24, gap: 8 },
  active: { backgroundColor: theme.accentTint },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
