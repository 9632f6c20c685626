import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import { type CanvasPosition, PageCanvas, type PageCanvasHandle } from '@/components/pages';
import type { ScreenProps } from '@/components/routes';
import { Header } from '@/components/Screen';
import { getEditSession, useEditState } from '@/services/editing';

import { SearchHighlights, togglePanel, WithSidePanel } from '../panel';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ViewControls } from './ViewControls';

export function Workspace(): ReactElement {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const session = getEditSession();
  const name = useEditState((state) => state.item.name);
  const pages = useEditState((state) => state.plan.pages);
  const canvas = useRef<PageCanvasHandle>(null);
  const [position, setPosition] = useState<CanvasPosition | null>(null);
  const pageIndex = position?.pageIndex ?? 0;
  const pageId = pages[pageIndex]?.id ?? '';
  const save = (): void =>
    void withProgress('Saving', (task) => session.save(task)).then(
      () => showToast({ message: 'Saved' }),
      showError,
    );
  return (
    <>
      <Header flat title={name} onBack={() => navigation.goBack()}>
        {position && (
          <ViewControls
            position={position}
            pageCount={pages.length}
            onStepZoom={(direction) => canvas.current?.stepZoom(direction)}
            onFit={(fit) => canvas.current?.fit(fit)}
          />
        )}
      </Header>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
        <Button label="Undo" onPress={() => session.undo()} />
        <Button label="Redo" onPress={() => session.redo()} />
        <Button label="Thumbnails" onPress={() => togglePanel('thumbnails')} />
        <Button label="Search" onPress={() => togglePanel('search')} />
        <Button label="Bookmarks" onPress={() => togglePanel('bookmarks')} />
        <Button label="Pages" onPress={() => navigation.navigate('Organizer', { pageId })} />
        <Button label="Filters" onPress={() => navigation.navigate('Filters', { pageId })} />
        <Button label="Resize" onPress={() => navigation.navigate('Resize')} />
        <Button label="Save" onPress={save} />
      </View>
      {session.readOnlyReason !== null && <ReadOnlyNotice />}
      <WithSidePanel canvas={canvas} pageIndex={pageIndex}>
        <PageCanvas ref={canvas} pages={pages} Overlay={SearchHighlights} onPosition={setPosition} />
      </WithSidePanel>
    </>
  );
}
