import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { ColorChoice, PEN_COLORS } from '@/components/ColorChoice';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { Slider } from '@/components/Slider';
import { useLayout } from '@/components/useLayout';
import { PEN_WIDTH, useSettings } from '@/services/settings';

import { MARKER_COLORS, penOf, type Tool, useTools } from '../tools/toolState';

/** In a narrower window, a tool that has a width keeps its choices in a dialog. */
const INLINE_FROM_WIDTH = 1080;

const hasWidth = (tool: Tool): boolean => tool === 'pen' || tool === 'shape';

function Choices({ tool, compact }: { tool: Tool; compact?: boolean }): ReactElement {
  const settings = useSettings();
  const { penColor, penWidth } = useTools(useShallow((state) => penOf(state, settings)));
  const markerColor = useTools((state) => state.markerColor);
  const isMarker = tool === 'highlight' || tool === 'note';
  return (
    <>
      <ColorChoice
        label="Colour"
        compact={compact}
        colors={isMarker ? MARKER_COLORS : PEN_COLORS}
        value={isMarker ? markerColor : penColor}
        onChange={(color) => useTools.setState(isMarker ? { markerColor: color } : { penColor: color })}
      />
      {hasWidth(tool) && (
        <View style={compact && styles.slider}>
          <Slider
            label="Width"
            value={penWidth}
            {...PEN_WIDTH}
            format={(width) => `${width} pt`}
            onChange={(width) => useTools.setState({ penWidth: width })}
          />
        </View>
      )}
    </>
  );
}

function showChoices(tool: Tool): void {
  void showOverlay((close) => (
    <Dialog
      title="Colour and width"
      buttons={[{ label: 'Done', variant: 'primary', onPress: () => close() }]}
    >
      <Choices tool={tool} />
    </Dialog>
  ));
}

/** The colour, and for the pen and shapes the width, that the tool draws with. */
export function InkChoices({ tool }: { tool: Tool }): ReactElement {
  const { width, textScale, isCramped } = useLayout();
  if (!hasWidth(tool) || width >= INLINE_FROM_WIDTH * textScale) return <Choices tool={tool} compact />;
  return (
    <Button
      label="Colour and width"
      icon="palette-outline"
      iconOnly={isCramped}
      onPress={() => showChoices(tool)}
    />
  );
}

const styles = StyleSheet.create({ slider: { width: 160, marginHorizontal: 8, marginBottom: -10 } });
