import { type ReactElement, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { Label } from '@/components/Label';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { Slider } from '@/components/Slider';
import { RADIUS, SHADOW, themedStyles } from '@/components/theme';
import { formatSize } from '@/domain/format';
import type { Size } from '@/domain/pageGeometry';
import { PAPER_SIZES, type PaperName, sizeInPoints } from '@/domain/paper';
import { QUALITY, readMillimetres, type ResizeOptions } from '@/domain/resizing';
import type { Task } from '@/domain/task';
import { getEditSession, useEditState } from '@/services/editing';
import { resizeAsNew, resizeInPlace } from '@/services/resizePdf';

import { SideField } from '../components/SideField';
import { SizeSummary } from '../components/SizeSummary';

type SizeChoice = PaperName | 'Custom' | 'Keep size';

const SIZES = [...(Object.keys(PAPER_SIZES) as PaperName[]), 'Custom', 'Keep size'] as const;
const SIZE_OPTIONS = SIZES.map((value) => ({ value, label: value }));
const IMAGE_OPTIONS = [
  { value: false, label: 'Keep quality' },
  { value: true, label: 'Compress' },
];

/** Undefined while a custom side is wrong. */
function paperOf(size: SizeChoice, typedWidth: string, typedHeight: string): Size | null | undefined {
  if (size === 'Keep size') return null;
  if (size !== 'Custom') return PAPER_SIZES[size];
  const [width, height] = [readMillimetres(typedWidth).value, readMillimetres(typedHeight).value];
  return width && height ? sizeInPoints(width, height) : undefined;
}

// Each gives the message that says what it saved.

async function saveAsNew(options: ResizeOptions, task: Task): Promise<string> {
  const { name, sizeBytes } = await resizeAsNew(getEditSession(), options, task);
  return `Saved as "${name}" (${formatSize(sizeBytes)})`;
}

async function overwrite(options: ResizeOptions, task: Task): Promise<string> {
  const session = getEditSession();
  await resizeInPlace(session, options, task);
  return `Saved. The file is now ${formatSize(session.state.getState().item.sizeBytes)}.`;
}

export function ResizeScreen({ navigation }: ScreenProps<'Resize'>): ReactElement {
  const styles = useStyles();
  const name = useEditState((state) => state.item.name);
  const [size, setSize] = useState<SizeChoice>('A4');
  const [width, setWidth] = useState('210');
  const [height, setHeight] = useState('297');
  const [isCompressed, setCompressed] = useState(false);
  const [quality, setQuality] = useState(QUALITY.usual);
  const [isSaving, setSaving] = useState(false);

  const paper = paperOf(size, width, height);
  const hasWork = paper !== undefined && (paper !== null || isCompressed);
  const options = hasWork ? { paper, quality: isCompressed ? quality : null } : null;

  const saveBy = (work: typeof overwrite): void => {
    if (!options) return;
    Keyboard.dismiss();
    setSaving(true);
    withProgress('Resizing', (task) => work(options, task)).then(
      (message) => {
        if (navigation.isFocused()) navigation.goBack();
        showToast({ message });
      },
      (error: unknown) => {
        showError(error);
        setSaving(false);
      },
    );
  };

  return (
    <Screen>
      <Header title={`Resize "${name}"`} onBack={() => navigation.goBack()} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.card}>
            <Choice label="Page size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
            {size === 'Custom' && (
              <View style={styles.sides}>
                <SideField label="Width" value={width} onChange={setWidth} />
                <SideField label="Height" value={height} onChange={setHeight} />
              </View>
            )}
            <Label variant="detail" color="secondaryText">
              {paper === null
                ? 'Every page keeps the size that it has.'
                : 'Each page is scaled to fit and centred. Landscape pages stay landscape.'}
            </Label>
          </View>

          <View style={styles.card}>
            <Choice label="Images" options={IMAGE_OPTIONS} value={isCompressed} onChange={setCompressed} />
            {isCompressed && (
              <Slider
                label="Quality"
                value={quality}
                min={QUALITY.min}
                max={QUALITY.max}
                step={5}
                format={(value) => `${value}%`}
                onChange={setQuality}
              />
            )}
            <Label variant="detail" color="secondaryText">
              Compressing makes photographs and scans smaller, at the cost of some detail.
            </Label>
          </View>

          <View style={styles.card}>
            <SizeSummary
              options={options}
              advice={
                paper === null ? 'Choose a page size, or compress the images' : 'Enter the width and height'
              }
              isSaving={isSaving}
            />
            <View style={styles.buttons}>
              <Button
                label="Overwrite"
                variant="secondary"
                disabled={!options || isSaving}
                onPress={() => saveBy(overwrite)}
                style={styles.button}
              />
              <Button
                label="Save as new file"
                variant="primary"
                disabled={!options || isSaving}
                onPress={() => saveBy(saveAsNew)}
                style={styles.button}
              />
            </View>
            <Label variant="detail" color="secondaryText">
              Both include any unsaved changes. Overwrite can be undone until you close the document.
            </Label>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: 16, gap: 12 },
  card: {
    padding: 16,
    gap: 12,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
  sides: { flexDirection: 'row', gap: 12 },
  buttons: { flexDirection: 'row', gap: 12, marginTop: 4 },
  button: { flex: 1, minHeight: 48 },
}));
