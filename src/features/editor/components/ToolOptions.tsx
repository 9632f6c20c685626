import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { useLayout } from '@/components/useLayout';
import type { Annotation } from '@/domain/annotations';
import { getEditSession, useEditState } from '@/services/editing';

import { openNote } from '../tools/notes';
import { removeAnnotations } from '../tools/stroke';
import { retype } from '../tools/textEditing';
import { type Tool, useTools } from '../tools/toolState';
import { InkChoices } from './InkChoices';

const HINTS: Partial<Record<Tool, string>> = {
  select: 'Tap an annotation to move, resize or delete it',
  editText: 'Tap the text that you want to change',
  highlight: 'Drag across text',
  underline: 'Drag across text',
  strikeout: 'Drag across text',
  note: 'Tap to add a note',
  pen: 'Two fingers scroll',
  eraser: 'Drag across annotations to remove them',
};

const SHAPES = [
  { shape: 'rectangle', label: 'Rectangle', icon: 'rectangle-outline' },
  { shape: 'ellipse', label: 'Ellipse', icon: 'ellipse-outline' },
  { shape: 'arrow', label: 'Arrow', icon: 'arrow-top-right' },
  { shape: 'line', label: 'Line', icon: 'minus' },
] as const;

function Hint({ text }: { text: string }): ReactElement {
  const { isMirrored, textScale } = useLayout();
  return (
    <Label
      variant="detail"
      color="secondaryText"
      // The bar must not grow, or the page would move.
      numberOfLines={textScale > 1.5 ? 1 : 2}
      style={[styles.hint, { textAlign: isMirrored ? 'left' : 'right' }]}
    >
      {text}
    </Label>
  );
}

function ShapeChoices(): ReactElement {
  const chosen = useTools((state) => state.shape);
  return (
    <View style={styles.shapes}>
      {SHAPES.map(({ shape, ...button }) => (
        <Button
          key={shape}
          {...button}
          iconOnly
          active={shape === chosen}
          onPress={() => useTools.setState({ shape })}
        />
      ))}
    </View>
  );
}

function editWords(annotation: Annotation): void {
  const page = getEditSession().plan.pages.find(({ id }) => id === annotation.pageId);
  if (annotation.type === 'note') openNote(annotation);
  else if (annotation.type === 'textEdit' && page) retype(page, annotation);
}

function SelectionOptions({ selected }: { selected: Annotation }): ReactElement {
  const hasWords = 'text' in selected;
  return (
    <>
      <Hint text={hasWords ? selected.text : 'Drag it to move, or a handle to resize'} />
      {hasWords && (
        <Button
          label={selected.type === 'note' ? 'Edit note' : 'Retype'}
          icon="pencil-outline"
          onPress={() => editWords(selected)}
        />
      )}
      <Button label="Delete" icon="trash-can-outline" onPress={() => removeAnnotations([selected.id])} />
    </>
  );
}

/** How to use the tool, and what can be chosen for it. */
export function ToolOptions({ tool }: { tool: Tool }): ReactElement {
  const selectedId = useTools((state) => state.selectedId);
  const selected = useEditState(({ plan }) =>
    selectedId === null ? undefined : plan.annotations.find(({ id }) => id === selectedId),
  );
  if (selected) return <SelectionOptions selected={selected} />;
  const hint = HINTS[tool];
  return (
    <>
      {hint !== undefined && <Hint text={hint} />}
      {tool === 'shape' && <ShapeChoices />}
      {!['select', 'editText', 'eraser'].includes(tool) && <InkChoices tool={tool} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, marginHorizontal: 8 },
  shapes: { flexDirection: 'row', marginHorizontal: 8 },
});
