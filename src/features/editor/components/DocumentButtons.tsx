import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/components/routes';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';

import { TAB_TITLES, togglePanel, useShownPanel } from '../panel';
import { ToolButton } from './ToolButton';

const PANELS = [
  { tab: 'thumbnails', icon: 'view-agenda-outline' },
  { tab: 'search', icon: 'magnify' },
  { tab: 'bookmarks', icon: 'bookmark-outline' },
] as const;

/** The side panel's tabs, on the panel's side, and the screens that work on whole pages. */
export function DocumentButtons({ pageId }: { pageId: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { rowDirection } = useLayout();
  const shown = useShownPanel();
  return (
    <View style={[styles.buttons, { flexDirection: rowDirection }]}>
      {PANELS.map(({ tab, icon }) => (
        <ToolButton
          key={tab}
          label={TAB_TITLES[tab]}
          icon={icon}
          active={tab === shown}
          onPress={() => togglePanel(tab)}
        />
      ))}
      <View style={styles.divider} />
      <ToolButton
        label="Pages"
        icon="view-grid-outline"
        edits
        onPress={() => navigation.navigate('Organizer', { pageId })}
      />
      <ToolButton
        label="Filters"
        icon="image-filter-black-white"
        edits
        onPress={() => navigation.navigate('Filters', { pageId })}
      />
      <ToolButton label="Resize" icon="resize" edits onPress={() => navigation.navigate('Resize')} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  buttons: { flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  divider: { width: 1, height: 32, marginHorizontal: 4, backgroundColor: theme.border },
}));
