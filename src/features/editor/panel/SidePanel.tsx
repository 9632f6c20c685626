import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { useHighlights } from '@/components/list/highlights';
import { RADIUS, themedStyles, TOUCH_TARGET, useTheme } from '@/components/theme';
import { useLayout } from '@/components/useLayout';

import { BookmarksTab } from './BookmarksTab';
import { SearchTab } from './SearchTab';
import { hidePanel, type PanelTab, showTab } from './store';
import type { TabProps } from './tabs';
import { ThumbnailsTab } from './ThumbnailsTab';

const TABS: readonly { tab: PanelTab; label: string; icon: IconName }[] = [
  { tab: 'thumbnails', label: 'Thumbnails', icon: 'view-agenda-outline' },
  { tab: 'search', label: 'Search', icon: 'magnify' },
  { tab: 'bookmarks', label: 'Bookmarks', icon: 'bookmark-outline' },
];

export function SidePanel({ tab, pageIndex, onJump }: TabProps & { tab: PanelTab }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const highlights = useHighlights();
  const { isMirrored, rowDirection } = useLayout();
  return (
    <View role="complementary" aria-label="Side panel" style={styles.panel}>
      <View style={[styles.heading, { flexDirection: rowDirection }]}>
        <View role="tablist" style={[styles.tabs, { flexDirection: rowDirection }]}>
          {TABS.map((each) => (
            <Pressable
              key={each.tab}
              role="tab"
              aria-label={each.label}
              aria-selected={each.tab === tab}
              onPress={() => showTab(each.tab)}
              style={({ pressed }) => [
                styles.tab,
                pressed && highlights.pressed,
                each.tab === tab && highlights.current,
              ]}
            >
              <Icon name={each.icon} color={each.tab === tab ? theme.accent : theme.secondaryText} />
            </Pressable>
          ))}
        </View>
        <Button
          label="Hide panel"
          icon={isMirrored ? 'chevron-double-right' : 'chevron-double-left'}
          iconOnly
          onPress={hidePanel}
        />
      </View>
      {tab === 'thumbnails' && <ThumbnailsTab pageIndex={pageIndex} onJump={onJump} />}
      {tab === 'bookmarks' && <BookmarksTab pageIndex={pageIndex} onJump={onJump} />}
      {tab === 'search' && <SearchTab onJump={onJump} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: { flex: 1 },
  heading: { gap: 4, padding: 6, borderBottomWidth: 1, borderColor: theme.border },
  tabs: { flex: 1, gap: 2 },
  tab: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    outlineColor: theme.accent,
  },
}));
