import { type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '../Icon';
import type { Rect } from '../measure';
import { RADIUS, SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import { useHighlights } from './highlights';
import { type SpokenAction, spokenActions } from './spokenActions';
import { cellPosition } from './VirtualList';

export interface CellState {
  /** Undefined where nothing can be selected. */
  isSelected?: boolean;
  isCarried?: boolean;
  isDisabled?: boolean;
  /** It is the target of a drag. */
  light?: 'allowed' | 'refused';
}

interface CellCardProps extends CellState {
  frame: Rect;
  label: string;
  actions?: readonly SpokenAction[];
  onPress?(anchor: View | null): void;
  onFocus?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card of one cell of a `VirtualList`. */
export function CellCard(props: CellCardProps): ReactElement {
  const { frame, label, actions = [], onPress, onFocus, style, children } = props;
  const { isSelected, isCarried, isDisabled, light } = props;
  const styles = useStyles();
  const highlights = useHighlights();
  const view = useRef<View>(null);
  return (
    <Pressable
      ref={view}
      role="listitem"
      aria-label={isSelected ? `${label}, selected` : label}
      {...spokenActions(actions)}
      disabled={isDisabled}
      onPress={() => onPress?.(view.current)}
      onFocus={onFocus}
      style={({ pressed }) => [
        styles.card,
        style,
        cellPosition(frame),
        pressed && highlights.pressed,
        isSelected && highlights.allowed,
        (isCarried || isDisabled) && highlights.carried,
        light && highlights[light],
      ]}
    >
      {children}
    </Pressable>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View style={useStyles().mark}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? theme.accent : theme.secondaryText}
        size={24}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.card,
    boxShadow: `0 0 0 1px ${theme.border}, ${SHADOW.card}`,
    outlineColor: theme.accent,
  },
  mark: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
