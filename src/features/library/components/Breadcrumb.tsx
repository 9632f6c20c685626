import { Fragment, type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useHighlights } from '@/components/list/highlights';
import { showMenu } from '@/components/overlay/Menu';
import { RADIUS, TOUCH_TARGET, useTheme } from '@/components/theme';
import { useTreeFact } from '@/components/useTree';
import { type Folder, ROOT_ID } from '@/domain/items';

import { useDropZone } from '../drag/dropZones';
import { lightOf, useDropTarget } from '../drag/itemDrag';
import { openFolder, useCurrentFolderId } from '../store/place';

/** The path to the current folder. Beyond `maxParts`, the middle goes into a menu. */
export function Breadcrumb({ maxParts }: { maxParts: number }): ReactElement {
  const theme = useTheme();
  const currentId = useCurrentFolderId();
  const path = useTreeFact((tree) => tree.pathTo(currentId));
  const hidden = path.length > maxParts ? path.slice(1, 1 - maxParts) : [];
  const shown = path.filter((folder) => !hidden.includes(folder));
  const separator = <Icon name="chevron-right" color={theme.secondaryText} size={16} />;

  const showHidden = (anchor: View | null): void => {
    const entries = hidden.map(({ id, name }) => ({
      label: name,
      icon: 'folder-outline' as const,
      onPress: () => openFolder(id),
    }));
    void showMenu(anchor, 'Parent folders', entries.reverse());
  };

  return (
    <View role="navigation" aria-label="Breadcrumb" style={styles.trail}>
      {shown.map((folder, index) => (
        <Fragment key={index}>
          {index === 1 && hidden.length > 0 && (
            <>
              {separator}
              <Button label="Parent folders" icon="dots-horizontal" iconOnly onPress={showHidden} />
            </>
          )}
          {index > 0 && separator}
          <Crumb folder={folder} isCurrent={index === shown.length - 1} />
        </Fragment>
      ))}
    </View>
  );
}

function Crumb({ folder, isCurrent }: { folder: Folder; isCurrent: boolean }): ReactElement {
  const highlights = useHighlights();
  const view = useRef<View>(null);
  const light = lightOf(useDropTarget('breadcrumb'), folder.id);
  useDropZone('breadcrumb', view, { folderAt: () => folder.id });
  return (
    <Pressable
      ref={view}
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => openFolder(folder.id)}
      style={({ pressed }) => [
        styles.crumb,
        !isCurrent && styles.ancestor,
        folder.id === ROOT_ID && styles.root,
        pressed && highlights.pressed,
        light && highlights[light],
      ]}
    >
      <Label
        variant={isCurrent ? 'title' : 'row'}
        color={isCurrent ? 'text' : 'secondaryText'}
        numberOfLines={1}
      >
        {folder.name}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  trail: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  crumb: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  // The current folder's name is the last to be cut.
  ancestor: { maxWidth: 160, flexShrink: 8 },
  root: { flexShrink: 0 },
});
