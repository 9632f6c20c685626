import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/Screen';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { useEditState } from '@/services/editing';

import { useTools } from '../tools/toolState';
import { DocumentButtons } from './DocumentButtons';
import { HistoryButtons } from './HistoryButtons';
import { ToolOptions } from './ToolOptions';

/** In a narrower window the view's controls and the tool's options take turns in a third bar. */
const TWO_BARS_FROM_WIDTH = 800;

interface EditorBarsProps {
  /** The page being read. */
  pageId: string;
  viewControls: ReactNode;
}

/** The bars above the pages. Their height does not depend on the tool, so the page never moves under a finger. */
export function EditorBars({ pageId, viewControls }: EditorBarsProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, textScale, rowDirection } = useLayout();
  const name = useEditState((state) => state.item.name);
  const tool = useTools((state) => state.tool);
  const hasRoom = width >= TWO_BARS_FROM_WIDTH * textScale;
  const options = tool && (
    <View style={[styles.options, { flexDirection: rowDirection }]}>
      <ToolOptions tool={tool} />
    </View>
  );
  return (
    <>
      <Header flat title={name} onBack={() => navigation.goBack()}>
        {hasRoom && viewControls}
        <HistoryButtons />
      </Header>
      <View style={[styles.bar, hasRoom && { flexDirection: rowDirection }]}>
        <DocumentButtons pageId={pageId} />
        {hasRoom && <View style={styles.rest}>{options}</View>}
      </View>
      {!hasRoom && <View style={[styles.bar, styles.third]}>{options ?? viewControls}</View>}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    backgroundColor: theme.card,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
  rest: { flex: 1, justifyContent: 'center' },
  third: { paddingVertical: 0, minHeight: 49, justifyContent: 'center' },
  options: {
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
