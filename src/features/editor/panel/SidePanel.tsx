import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';

import { BookmarksTab } from './BookmarksTab';
import { SearchTab } from './SearchTab';
import { hidePanel, type PanelTab } from './store';
import { TAB_TITLES, type TabProps } from './tabs';
import { ThumbnailsTab } from './ThumbnailsTab';

/** Its tabs are chosen in the bar above it. */
export function SidePanel({ tab, pageIndex, onJump }: TabProps & { tab: PanelTab }): ReactElement {
  const styles = useStyles();
  const { isMirrored } = useLayout();
  return (
    <View role="complementary" aria-label="Side panel" style={styles.panel}>
      <View style={styles.heading}>
        <Label variant="label" color="secondaryText" numberOfLines={1} style={styles.title}>
          {TAB_TITLES[tab]}
        </Label>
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 2,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
  title: { flex: 1 },
}));
