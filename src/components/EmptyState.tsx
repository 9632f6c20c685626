import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type IconName, IconTile } from './Icon';
import { Label } from './Label';
import { useTheme } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const theme = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile name={icon} tone={theme.tones.indigo} size={80} />
      <Label variant="title" style={styles.text}>
        {title}
      </Label>
      {message !== undefined && (
        <Label color="secondaryText" style={styles.text}>
          {message}
        </Label>
      )}
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
  text: { textAlign: 'center', maxWidth: 440 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12, marginTop: 12 },
});
