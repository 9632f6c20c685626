import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { measureView, type Rect } from '../measure';
import { RADIUS, SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import { useLayout } from '../useLayout';
import { showOverlay } from './overlays';

const MARGIN = 8;
const PADDING = 6;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  danger?: boolean;
  /** Set on each item of a group from which one is chosen. */
  checked?: boolean;
}

export async function showMenu(
  anchor: View | null,
  label: string,
  items: readonly MenuItem[],
): Promise<void> {
  const rect = await measureView(anchor);
  const chosen = await showOverlay<MenuItem>((close) => (
    <Menu anchor={rect} label={label} items={items} close={close} />
  ));
  chosen?.onPress();
}

interface MenuProps {
  anchor: Rect;
  label: string;
  items: readonly MenuItem[];
  close(chosen?: MenuItem): void;
}

function Menu({ anchor, label, items, close }: MenuProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const screen = useLayout();
  const insets = useSafeAreaInsets();
  const rowHeight = Math.max(TOUCH_TARGET, 20 * screen.textScale + 16);
  const width = Math.min(240 * screen.textScale, screen.width - 2 * MARGIN);
  const [highest, lowest] = [insets.top + MARGIN, screen.height - insets.bottom - MARGIN];
  const height = Math.min(items.length * rowHeight + 2 * PADDING + 2, lowest - highest);
  const below = anchor.y + anchor.height;
  const top = Math.max(highest, below + height <= lowest ? below : Math.min(anchor.y, lowest) - height);
  const left = Math.max(MARGIN, Math.min(anchor.x + anchor.width, screen.width - MARGIN) - width);
  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={() => close()} style={StyleSheet.absoluteFill} />
      <View role="menu" aria-label={label} style={[styles.card, { top, left, width, height }]}>
        <ScrollView contentContainerStyle={styles.rows}>
          {items.map((item) => (
            <Pressable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              aria-current={item.checked}
              accessibilityState={{ selected: item.checked }}
              onPress={() => close(item)}
              style={({ pressed }) => [styles.row, { height: rowHeight }, pressed && styles.pressed]}
            >
              <Icon name={item.icon} color={item.danger ? theme.danger : theme.secondaryText} />
              <Label color={item.danger ? 'danger' : 'text'} numberOfLines={1} style={styles.text}>
                {item.label}
              </Label>
              {item.checked && <Icon name="check" color={theme.accent} size={20} />}
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    position: 'absolute',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
  rows: { padding: PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, borderRadius: 10 },
  text: { flex: 1 },
  pressed: { backgroundColor: theme.accentTint },
}));
