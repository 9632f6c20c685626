import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Icon, type IconName, IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { RADIUS, SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '@/components/theme';
import type { FolderColor } from '@/domain/items';

/** A titled card of rows. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Label role="heading" aria-level={2} variant="label" color="secondaryText" style={styles.title}>
        {title}
      </Label>
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </View>
    </View>
  );
}

interface Tile {
  icon: IconName;
  tone: FolderColor;
}

/** A row for a control that brings its own label. */
export function ControlRow({ icon, tone, children }: Tile & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile name={icon} tone={useTheme().tones[tone]} size={36} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

interface RowProps extends Tile {
  title: string;
  detail: string;
  /** What stands at the row's end. */
  children?: ReactNode;
}

export function Row({ title, detail, children, ...tile }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <ControlRow {...tile}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Label variant="row">{title}</Label>
          <Label variant="detail" color="secondaryText">
            {detail}
          </Label>
        </View>
        {children}
      </View>
    </ControlRow>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Row {...row}>
      {/* The switch alone is too small for a thumb. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={styles.reach}
        onPress={() => onChange(!value)}
      />
      <Switch
        accessibilityLabel={row.title}
        value={value}
        trackColor={{ true: theme.accent, false: theme.secondaryText }}
        thumbColor={theme.onGradient}
        // The browser's switch has its own colour for the thumb when it is on.
        {...{ activeThumbColor: theme.onGradient }}
        onValueChange={onChange}
      />
    </Row>
  );
}

/** A row that leads to another screen. */
export function LinkRow({ onPress, ...row }: Omit<RowProps, 'children'> & { onPress(): void }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={row.title}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row {...row}>
        <Icon name="chevron-right" color={theme.secondaryText} />
      </Row>
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { gap: 8 },
  title: { paddingHorizontal: 16 },
  card: { borderRadius: RADIUS.card, backgroundColor: theme.card, boxShadow: SHADOW.card },
  divided: { borderTopWidth: 1, borderColor: theme.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 16, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET },
  fill: { flex: 1, gap: 2 },
  reach: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  pressed: { opacity: 0.6 },
}));
