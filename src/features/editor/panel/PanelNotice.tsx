import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type IconName, IconTile } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useTheme } from '@/components/theme';

interface PanelNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty state that fits the narrowest panel, and stays above the keyboard. */
export function PanelNotice({ icon, title, message, children }: PanelNoticeProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile name={icon} tone={useTheme().tones.indigo} size={56} />
      <Label aria-live="polite" variant="row" style={styles.text}>
        {title}
      </Label>
      <Label variant="detail" color="secondaryText" style={styles.text}>
        {message}
      </Label>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 10, paddingHorizontal: 20, paddingVertical: 32 },
  text: { maxWidth: '100%', textAlign: 'center' },
});
