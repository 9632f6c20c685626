import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';

import { takeTool, type Tool, useTools } from '../tools/toolState';
import { ToolButton } from './ToolButton';

const RAIL_WIDTH = 84;
const ICON_RAIL_WIDTH = 56;

const TOOLS: readonly { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'select', label: 'Select', icon: 'cursor-default-outline' },
  { tool: 'editText', label: 'Edit Text', icon: 'format-text' },
  { tool: 'highlight', label: 'Highlight', icon: 'marker' },
  { tool: 'underline', label: 'Underline', icon: 'format-underline' },
  { tool: 'strikeout', label: 'Strikeout', icon: 'format-strikethrough-variant' },
  { tool: 'note', label: 'Note', icon: 'message-text-outline' },
  { tool: 'shape', label: 'Shape', icon: 'shape-outline' },
  { tool: 'pen', label: 'Freehand pen', icon: 'draw' },
  { tool: 'eraser', label: 'Eraser', icon: 'eraser' },
];

/** The tools that work on a page. Pressing the one in use puts it down. */
export function ToolRail({ onSign }: { onSign(): void }): ReactElement {
  const styles = useStyles();
  const { isMirrored, isCramped, textScale } = useLayout();
  const inUse = useTools((state) => state.tool);
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      style={[
        styles.rail,
        isMirrored ? styles.left : styles.right,
        { width: isCramped ? ICON_RAIL_WIDTH : RAIL_WIDTH * textScale },
      ]}
    >
      <ScrollView contentContainerStyle={styles.tools} keyboardShouldPersistTaps="handled">
        {TOOLS.map(({ tool, ...button }) => (
          <ToolButton
            key={tool}
            {...button}
            edits
            active={tool === inUse}
            onPress={() => takeTool(tool === inUse ? null : tool)}
          />
        ))}
        <ToolButton label="Signature" icon="signature-freehand" edits onPress={onSign} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  rail: { backgroundColor: theme.card, borderColor: theme.border },
  left: { borderRightWidth: 1 },
  right: { borderLeftWidth: 1 },
  tools: { padding: 4, gap: 2 },
}));
