import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { CellCard } from '@/components/list/CellCard';
import { VirtualList } from '@/components/list/VirtualList';
import { type MenuItem, showMenu } from '@/components/overlay/Menu';
import { NameDialog } from '@/components/overlay/NameDialog';
import { showOverlay } from '@/components/overlay/overlays';
import { useLayout } from '@/components/useLayout';
import { acceptLabel, inPageOrder, withBookmark, withLabel, withoutBookmark } from '@/domain/bookmarks';
import type { Bookmark, EditPlan } from '@/domain/editPlan';
import { getEditSession, useEditState } from '@/services/editing';

import { PanelNotice } from './PanelNotice';
import { SPACING, type TabProps } from './tabs';

function askForLabel(
  wording: { title: string; confirmLabel: string; initialName: string },
  change: (plan: EditPlan, typed: string) => EditPlan,
): void {
  void showOverlay((close) => (
    <NameDialog
      {...wording}
      preview={async (typed) => void acceptLabel(typed)}
      submit={async (typed) => {
        getEditSession().apply((plan) => change(plan, typed));
        close();
      }}
      onCancel={() => close()}
    />
  ));
}

function addBookmark(pageIndex: number): void {
  const page = getEditSession().plan.pages[pageIndex];
  if (!page) return;
  askForLabel(
    { title: `Bookmark page ${pageIndex + 1}`, confirmLabel: 'Add', initialName: `Page ${pageIndex + 1}` },
    (plan, label) => withBookmark(plan, { id: uuid(), pageId: page.id, label, createdAt: Date.now() }),
  );
}

function actionsFor({ id, label }: Bookmark): MenuItem[] {
  const wording = { title: `Rename "${label}"`, confirmLabel: 'Rename', initialName: label };
  return [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => askForLabel(wording, (plan, typed) => withLabel(plan, id, typed)),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      danger: true,
      onPress: () => getEditSession().apply((plan) => withoutBookmark(plan, id)),
    },
  ];
}

export function BookmarksTab({ pageIndex, onJump }: TabProps): ReactElement {
  const pages = useEditState((state) => state.plan.pages);
  const bookmarks = useEditState((state) => state.plan.bookmarks);
  const { textScale } = useLayout();
  const rows = inPageOrder({ pages, bookmarks });
  return (
    <>
      <Button
        label="Add bookmark"
        icon="bookmark-plus-outline"
        variant="secondary"
        onPress={() => addBookmark(pageIndex)}
        style={styles.add}
      />
      {rows.length === 0 ? (
        <PanelNotice
          icon="bookmark-outline"
          title="No bookmarks yet"
          message="Add one for the page that you are reading."
        />
      ) : (
        <VirtualList
          role="list"
          label="Bookmarks"
          spacing={SPACING}
          sections={() => [{ count: rows.length, columns: 1, cellHeight: 54 * textScale + 16 }]}
          renderCell={(index, frame) => {
            const { bookmark, pageNumber } = rows[index] as (typeof rows)[number];
            const place = `Page ${pageNumber}`;
            const menuLabel = `Actions for ${bookmark.label}`;
            return (
              <CellCard
                key={bookmark.id}
                frame={frame}
                label={`${bookmark.label}, page ${pageNumber}`}
                actions={actionsFor(bookmark)}
                onPress={() => onJump(bookmark.pageId)}
                style={styles.row}
              >
                <View style={styles.text}>
                  <Label variant="label" numberOfLines={2}>
                    {bookmark.label}
                  </Label>
                  {bookmark.label !== place && (
                    <Label variant="detail" color="secondaryText">
                      {place}
                    </Label>
                  )}
                </View>
                <Button
                  label={menuLabel}
                  icon="dots-vertical"
                  iconOnly
                  onPress={(anchor) => void showMenu(anchor, menuLabel, actionsFor(bookmark))}
                />
              </CellCard>
            );
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { marginHorizontal: SPACING.padding, marginTop: SPACING.padding },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  text: { flex: 1, gap: 2 },
});
