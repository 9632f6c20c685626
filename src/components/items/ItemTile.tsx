import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/items';

import { IconTile } from '../Icon';
import { RADIUS, useTheme } from '../theme';
import { Thumbnail } from '../Thumbnail';

/** The 44 pt picture that leads a row. */
export function ItemTile({ item }: { item: Item }): ReactElement {
  const theme = useTheme();
  if (item.kind === 'folder') return <IconTile name="folder-outline" tone={theme.tones[item.color]} />;
  return (
    <View style={styles.tile}>
      <Thumbnail document={item} compact />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: RADIUS.control, overflow: 'hidden' },
});
