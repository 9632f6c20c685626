import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { showError, showToast } from '@/components/overlay/Toast';
import { RADIUS, useTheme } from '@/components/theme';
import { type Folder, FOLDER_COLORS, type FolderColor } from '@/domain/items';
import { getLibrary } from '@/services/library';

export function ColorChoice({
  value,
  onChange,
}: {
  value: FolderColor;
  onChange(color: FolderColor): void;
}): ReactElement {
  const { tones } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {FOLDER_COLORS.map((color) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={color.charAt(0).toUpperCase() + color.slice(1)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={({ pressed }) => [
            styles.swatch,
            {
              backgroundColor: tones[color].tile,
              borderColor: tones[color][color === value || pressed ? 'ink' : 'tile'],
            },
          ]}
        >
          <Icon name={color === value ? 'folder-check' : 'folder'} color={tones[color].ink} size={24} />
        </Pressable>
      ))}
    </View>
  );
}

export async function askForColor(folder: Folder): Promise<void> {
  const color = await showOverlay<FolderColor>((close) => (
    <Dialog title={`Colour of "${folder.name}"`} buttons={[{ label: 'Cancel', onPress: () => close() }]}>
      <ColorChoice value={folder.color} onChange={close} />
    </Dialog>
  ));
  if (!color) return;
  await getLibrary()
    .recolor(folder, color)
    .then(() => showToast({ message: `"${folder.name}" is now ${color}` }), showError);
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  swatch: {
    flexBasis: '16%',
    flexGrow: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
