import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RADIUS, type Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** One text node: the font is loaded at start-up, and lists draw hundreds of these. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

export function IconTile({
  name,
  tone,
  size = 44,
}: {
  name: IconName;
  tone: Tone;
  size?: number;
}): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tone.tile }]}>
      <Icon name={name} color={tone.ink} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none', position: 'relative' },
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
