import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { PageOverlayProps } from '@/components/pages';
import { Marks } from '@/components/pages/Marks';
import { TOUCH_TARGET } from '@/components/theme';
import type { Note } from '@/domain/annotations';
import { grown } from '@/domain/extents';
import { mapRect, pageToView } from '@/domain/pageGeometry';
import { useEditState } from '@/services/editing';

import { SearchHighlights } from '../panel';
import { openNote } from '../tools/notes';
import { useTools } from '../tools/toolState';
import { useTextAhead } from '../tools/useTextAhead';
import { placed, SelectionFrame } from './SelectionFrame';

/** The stroke under the finger, on a layer of its own, so that it redraws nothing else. */
function Draft({ page, ...view }: PageOverlayProps): ReactElement | null {
  const draft = useTools((state) => (state.draft?.pageId === page.id ? state.draft : null));
  return (
    draft && (
      <View style={styles.draft}>
        <Marks {...view} annotations={[draft]} />
      </View>
    )
  );
}

function NoteButton({ note, geometry, scale }: PageOverlayProps & { note: Note }): ReactElement {
  const rect = mapRect(pageToView(geometry, scale), note.rect);
  return (
    <Pressable
      role="button"
      aria-label={`Note, ${note.text}`}
      onPress={() => openNote(note)}
      style={({ pressed }) => [
        placed(grown(rect, Math.max(0, TOUCH_TARGET - rect.width) / 2)),
        pressed && styles.pressed,
      ]}
    />
  );
}

/** All that the editor draws over a page. */
export function PageOverlay(props: PageOverlayProps): ReactElement {
  const { page, ...view } = props;
  const all = useEditState((state) => state.plan.annotations);
  const dragged = useTools((state) => (state.dragged?.pageId === page.id ? state.dragged : null));
  const erasedIds = useTools((state) => state.erasedIds);
  const selectedId = useTools((state) => state.selectedId);
  const opensNotes = useTools((state) => state.tool === null);
  useTextAhead(page);

  const annotations = all
    .filter(({ id, pageId }) => pageId === page.id && !erasedIds.has(id))
    .map((annotation) => (annotation.id === dragged?.id ? dragged : annotation));
  const selected = annotations.find(({ id }) => id === selectedId);
  return (
    <>
      <Marks {...view} annotations={annotations} />
      <SearchHighlights {...props} />
      <Draft {...props} />
      {selected && <SelectionFrame {...props} annotation={selected} />}
      {opensNotes &&
        annotations.map(
          (each) => each.type === 'note' && <NoteButton key={each.id} {...props} note={each} />,
        )}
    </>
  );
}

const styles = StyleSheet.create({
  draft: { position: 'absolute', inset: 0, pointerEvents: 'none', backfaceVisibility: 'hidden' },
  pressed: { borderRadius: 8, backgroundColor: 'rgba(0, 0, 0, 0.15)' },
});
