import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { showToast } from '@/components/overlay/Toast';
import { TOUCH_TARGET } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { getEditSession } from '@/services/editing';

interface ToolButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'active' | 'onPress'> {
  /** In a read-only document it is dimmed, and a press says why. */
  edits?: boolean;
}

/** An icon over its name. */
export function ToolButton({ edits, onPress, ...button }: ToolButtonProps): ReactElement {
  const { isNarrow, isCramped } = useLayout();
  const reason = edits ? getEditSession().readOnlyReason : null;
  return (
    <Button
      {...button}
      iconOnly={isCramped}
      dimmed={reason !== null}
      onPress={reason === null ? onPress : () => showToast({ message: reason, isError: true })}
      style={[styles.stacked, (isNarrow || isCramped) && styles.tight]}
    />
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', gap: 2, minWidth: 56, paddingHorizontal: 6, paddingVertical: 5 },
  tight: { minWidth: TOUCH_TARGET, paddingHorizontal: 3 },
});
