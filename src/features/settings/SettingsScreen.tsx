import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Choice } from '@/components/Choice';
import { ColorChoice, PEN_COLORS } from '@/components/ColorChoice';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { Slider } from '@/components/Slider';
import { PEN_WIDTH, useSettings } from '@/services/settings';

import { ControlRow, Group, LinkRow, SwitchRow } from './rows';
import { StorageGroup } from './StorageGroup';

const VIEW_MODES = [
  { value: 'grid', label: 'Grid' },
  { value: 'list', label: 'List' },
] as const;

const change = useSettings.setState;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();
  return (
    <Screen>
      <Header title="Settings" onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={styles.content}>
        <Group title="Layout">
          <SwitchRow
            icon="flip-horizontal"
            tone="indigo"
            title="Mirror layout"
            detail="Puts side panels and toolbars on the other side"
            value={settings.mirrorLayout}
            onChange={(mirrorLayout) => change({ mirrorLayout })}
          />
          <ControlRow icon="view-grid-outline" tone="blue">
            <Choice
              label="Default view"
              options={VIEW_MODES}
              value={settings.viewMode}
              onChange={(viewMode) => change({ viewMode })}
            />
          </ControlRow>
        </Group>
        <Group title="Editing">
          <ControlRow icon="palette-outline" tone="violet">
            <ColorChoice
              label="Default pen colour"
              colors={PEN_COLORS}
              value={settings.penColor}
              onChange={(penColor) => change({ penColor })}
            />
          </ControlRow>
          <ControlRow icon="format-line-weight" tone="pink">
            <Slider
              label="Default pen width"
              {...PEN_WIDTH}
              value={settings.penWidth}
              format={(width) => `${width} pt`}
              onChange={(penWidth) => change({ penWidth })}
            />
          </ControlRow>
          <LinkRow
            icon="signature-freehand"
            tone="amber"
            title="Signatures"
            detail="Draw, import and delete your saved signatures"
            onPress={() => navigation.navigate('Signatures')}
          />
        </Group>
        <StorageGroup />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', gap: 20, padding: 16 },
});
