import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { CellCard } from '@/components/list/CellCard';
import { columnsFor, type Spacing } from '@/components/list/CellLayout';
import { VirtualList } from '@/components/list/VirtualList';
import { SignatureImage } from '@/components/SignatureImage';
import { TOUCH_TARGET } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import type { Signature } from '@/services/signatures';

import { askToDelete } from '../changes';

const SPACING: Spacing = { padding: 16, gap: 12, tail: 72 };
const LEAST_CARD_WIDTH = 220;
const PICTURE_HEIGHT = 120;

export function SignatureList({ signatures }: { signatures: readonly Signature[] }): ReactElement {
  const { textScale } = useLayout();
  return (
    <VirtualList
      role="list"
      label="Signatures"
      spacing={SPACING}
      sections={(width) => [
        {
          count: signatures.length,
          columns: columnsFor(width, LEAST_CARD_WIDTH * textScale, SPACING),
          cellHeight: PICTURE_HEIGHT + TOUCH_TARGET + 16,
        },
      ]}
      renderCell={(index, frame) => {
        const signature = signatures[index] as Signature;
        const name = `Signature ${index + 1}`;
        const remove = (): void => void askToDelete(signature);
        return (
          <CellCard
            key={signature.id}
            frame={frame}
            label={name}
            actions={[{ label: 'Delete', onPress: remove }]}
          >
            <SignatureImage signature={signature} style={styles.picture} />
            <View style={styles.caption}>
              <Label variant="row" numberOfLines={1} style={styles.name}>
                {name}
              </Label>
              <Button
                label={`Delete signature ${index + 1}`}
                icon="trash-can-outline"
                iconOnly
                onPress={remove}
              />
            </View>
          </CellCard>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_HEIGHT, margin: 6, marginBottom: 0 },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  name: { flex: 1 },
});
