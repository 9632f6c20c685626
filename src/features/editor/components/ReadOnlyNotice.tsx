import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { themedStyles, useTheme } from '@/components/theme';
import { formatSize } from '@/domain/format';
import { MAX_EDITABLE_BYTES, REMOVE_PASSWORD } from '@/domain/pdfLimits';
import { useEditState } from '@/services/editing';

export function ReadOnlyNotice(): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isProtected = useEditState((state) => state.item.isProtected);
  return (
    <View role="note" style={styles.notice}>
      <Icon name="alert-outline" color={theme.tones.amber.ink} size={18} />
      <Label variant="label" style={styles.text}>
        {isProtected
          ? `This file is protected, so it opens read-only. ${REMOVE_PASSWORD} to edit it.`
          : `This file is over ${formatSize(MAX_EDITABLE_BYTES)}, so it opens read-only.`}
      </Label>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    backgroundColor: theme.tones.amber.tile,
  },
  text: { flex: 1 },
}));
