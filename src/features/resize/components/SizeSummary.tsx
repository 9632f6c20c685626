import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useTheme } from '@/components/theme';
import { formatSize } from '@/domain/format';
import type { ResizeOptions } from '@/domain/resizing';
import { useEditState } from '@/services/editing';

import { useEstimate } from '../useEstimate';

interface SizeSummaryProps {
  /** Null while the choices give nothing to do. `advice` then says what is missing. */
  options: ResizeOptions | null;
  advice: string;
  isSaving: boolean;
}

export function SizeSummary({ options, advice, isSaving }: SizeSummaryProps): ReactElement {
  const { tones } = useTheme();
  const item = useEditState((state) => state.item);
  const estimate = useEstimate(options, isSaving);

  const describe = (): [headline: string, detail: string] => {
    const now = `Current size: ${formatSize(item.sizeBytes)}`;
    if (!options) return [advice, now];
    if (estimate === 'working') return ['Estimating the size…', now];
    if ('error' in estimate) return ['The size could not be estimated', estimate.error];
    const isInVain = options.quality !== null && estimate.savedBytes === 0;
    return [
      `Estimated size: ${formatSize(estimate.bytes)}`,
      isInVain ? `${now}. No image gets smaller at this quality.` : now,
    ];
  };
  const [headline, detail] = describe();

  return (
    <View style={styles.summary}>
      <IconTile name="file-pdf-box" tone={tones.red} />
      <View accessible aria-live="polite" style={styles.text}>
        <Label variant="row">{headline}</Label>
        <Label variant="label" color="secondaryText">
          {detail}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
