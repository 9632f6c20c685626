import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CanvasPosition, PageCanvas, type PageCanvasHandle } from '@/components/pages';
import { useLayout } from '@/components/useLayout';
import { useLeavePrompt } from '@/components/useLeavePrompt';
import { getEditSession, hasUnsavedChanges, useEditState } from '@/services/editing';

import { WithSidePanel } from '../panel';
import { mayLeave, useEarlyRefusal } from '../saving';
import { followTool } from '../tools/followTool';
import { resetTools, useTools } from '../tools/toolState';
import { useEditorKeys } from '../useEditorKeys';
import { useSigning } from '../useSigning';
import { EditorBars } from './EditorBars';
import { PageOverlay } from './PageOverlay';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ToolRail } from './ToolRail';
import { ViewControls } from './ViewControls';

/** The open document, between its side panel and its tools. */
export function Workspace(): ReactElement {
  const { rowDirection } = useLayout();
  const pages = useEditState((state) => state.plan.pages);
  const hasTool = useTools((state) => state.tool !== null);
  const canvas = useRef<PageCanvasHandle>(null);
  const [position, setPosition] = useState<CanvasPosition | null>(null);
  // The canvas reports a render late when pages have been deleted.
  const pageIndex = Math.min(position?.pageIndex ?? 0, pages.length - 1);
  const sign = useSigning(canvas);
  useLeavePrompt(useEditState(hasUnsavedChanges), mayLeave);
  useEarlyRefusal();
  useEditorKeys();
  useEffect(() => resetTools, []);

  return (
    <>
      <EditorBars
        pageId={pages[pageIndex]?.id ?? ''}
        viewControls={
          position && (
            <ViewControls
              position={{ ...position, pageIndex }}
              pageCount={pages.length}
              onStepZoom={(direction) => canvas.current?.stepZoom(direction)}
              onFit={(fit) => canvas.current?.fit(fit)}
            />
          )
        }
      />
      {getEditSession().readOnlyReason !== null && <ReadOnlyNotice />}
      <View style={[styles.fill, { flexDirection: rowDirection }]}>
        <View style={styles.fill}>
          <WithSidePanel canvas={canvas} pageIndex={position && pageIndex}>
            <PageCanvas
              ref={canvas}
              pages={pages}
              Overlay={PageOverlay}
              onTool={hasTool ? followTool : undefined}
              onPosition={setPosition}
            />
          </WithSidePanel>
        </View>
        <ToolRail onSign={sign} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
