import type { ReactElement } from 'react';
import { ScrollView, Switch, View } from 'react-native';

import { Label } from '@/components/Label';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { RADIUS, themedStyles, useTheme } from '@/components/theme';
import { useSettings } from '@/services/settings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const mirrorLayout = useSettings((settings) => settings.mirrorLayout);
  return (
    <Screen>
      <Header title="Settings" onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Label variant="row">Mirror layout</Label>
          <Switch
            accessibilityLabel="Mirror layout"
            value={mirrorLayout}
            trackColor={{ true: theme.accent, false: theme.secondaryText }}
            thumbColor={theme.onGradient}
            // The browser's switch has its own colour for the thumb when it is on.
            {...{ activeThumbColor: theme.onGradient }}
            onValueChange={(isOn) => useSettings.setState({ mirrorLayout: isOn })}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: 16 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));
