import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ColorChoice, PEN_COLORS } from '@/components/ColorChoice';
import { Label } from '@/components/Label';
import { showError } from '@/components/overlay/Toast';
import { PAPER, RADIUS, SHADOW, themedStyles } from '@/components/theme';
import { useLeavePrompt } from '@/components/useLeavePrompt';
import { ownTouches } from '@/platform/ownTouches';
import { SignaturePad } from '@/platform/signaturePad';
import type { SignaturePadHandle } from '@/platform/signaturePadTypes';

import { mayDiscardDrawing, saveDrawing } from '../changes';

/** Black, blue and red. */
const INKS = PEN_COLORS.slice(0, 3);

/** The pad with its inks and buttons. Nothing here scrolls, since a scroll view would take the strokes. */
export function DrawingCard({ onClose }: { onClose(): void }): ReactElement {
  const styles = useStyles();
  const pad = useRef<SignaturePadHandle>(null);
  const [ink, setInk] = useState(INKS[0]?.value ?? '');
  const [isInked, setInked] = useState(false);
  const [wasRefused, setRefused] = useState(false);
  const isSaving = useRef(false);

  useLeavePrompt(isInked, mayDiscardDrawing);

  const paper = useRef<View>(null);
  useEffect(() => ownTouches(paper.current, false), []);

  const cancel = async (): Promise<void> => {
    if (!isInked || (await mayDiscardDrawing())) onClose();
  };
  const save = (drawing: string): void => {
    // A tablet's pad answers later, so two quick taps bring two drawings.
    if (isSaving.current) return;
    isSaving.current = true;
    saveDrawing(drawing).then(onClose, (error: unknown) => {
      isSaving.current = false;
      showError(error);
    });
  };

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <ColorChoice compact label="Ink" colors={INKS} value={ink} onChange={setInk} />
        <Button label="Clear" icon="eraser" disabled={!isInked} onPress={() => pad.current?.clear()} />
      </View>
      <View ref={paper} accessible role="img" aria-label="Signature pad" style={styles.pad}>
        <SignaturePad
          ref={pad}
          ink={ink}
          onInkedChange={(hasInk) => {
            setInked(hasInk);
            setRefused(false);
          }}
          onRead={save}
        />
        <View style={styles.line} />
      </View>
      <Label
        role={wasRefused ? 'alert' : undefined}
        variant="label"
        color={wasRefused ? 'danger' : 'secondaryText'}
      >
        {wasRefused ? 'The pad is empty. Draw your signature first.' : 'Sign with a finger or a stylus.'}
      </Label>
      <View style={styles.row}>
        <Button label="Cancel" variant="secondary" onPress={() => void cancel()} style={styles.button} />
        <Button
          label="Save signature"
          variant="primary"
          onPress={() => (isInked ? pad.current?.read() : setRefused(true))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    width: '100%',
    maxWidth: 700,
    flexShrink: 1,
    gap: 12,
    padding: 20,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  pad: {
    height: 300,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.secondaryText,
    backgroundColor: PAPER,
  },
  line: {
    position: 'absolute',
    left: 32,
    right: 32,
    bottom: '25%',
    height: StyleSheet.hairlineWidth,
    backgroundColor: '#94A3B8',
    pointerEvents: 'none',
  },
  button: { flex: 1, minHeight: 48 },
}));
