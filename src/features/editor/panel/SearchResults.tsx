import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { FONT } from '@/components/fonts';
import { Label } from '@/components/Label';
import { CellCard } from '@/components/list/CellCard';
import { type ListHandle, VirtualList } from '@/components/list/VirtualList';
import { showError } from '@/components/overlay/Toast';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { boundsOf } from '@/domain/pageGeometry';
import { stopIfCancelled } from '@/domain/task';
import { countUpTo } from '@/domain/textFolding';
import { cornersOf } from '@/domain/textRuns';
import { linesOfMatch, type Match, matchesIn, snippetOf } from '@/domain/textSearch';
import type { PageHits } from '@/services/documentSearch';
import { getEditSession } from '@/services/editing';
import { runsOf } from '@/services/pageText';

import { usePanel } from './store';
import { type Jump, SPACING } from './tabs';
import type { Search } from './useSearch';

/** A longer list would outgrow the height that a browser allows, and the precision of native layout. */
export const MAX_LISTED = 50_000;
/** Unlike the highlighter's yellow. */
const MATCH_COLOR = '#FB923C';

/** Worked out only for the pages whose rows are drawn. */
const matchesByPage = new WeakMap<PageHits, Match[]>();

function resultAt({ hits, pattern }: Search, index: number): PageHits & { match: Match } {
  const onPage = hits[countUpTo(hits, ({ firstMatch }) => firstMatch <= index) - 1] as PageHits;
  const matches = matchesByPage.get(onPage) ?? matchesIn(onPage.text, pattern);
  matchesByPage.set(onPage, matches);
  return { ...onPage, match: matches[index - onPage.firstMatch] as Match };
}

async function show(search: Search, index: number, onJump: Jump, signal: AbortSignal): Promise<void> {
  const { page, match } = resultAt(search, index);
  const lines = linesOfMatch(await runsOf(page, getEditSession().plan.annotations, { signal }), match);
  stopIfCancelled(signal);
  const highlight = { id: 'match', pageId: page.id, color: MATCH_COLOR, createdAt: 0, lines };
  usePanel.setState({ chosen: { index, highlight: { ...highlight, type: 'highlight' } } });
  // Its start, since the middle of a match that runs over two lines is far from both ends.
  onJump(page.id, lines[0] && boundsOf(cornersOf(lines[0])));
}

export function SearchResults({ search, onJump }: { search: Search; onJump: Jump }): ReactElement {
  const styles = useStyles();
  const { textScale } = useLayout();
  const list = useRef<ListHandle>(null);
  const chosenIndex = usePanel((panel) => panel.chosen?.index);
  const count = Math.min(search.matchCount, MAX_LISTED);

  // A reopened drawer returns to the result that was tapped, once the search has reached it.
  const [isReady, setReady] = useState(false);
  const canReveal = isReady && chosenIndex !== undefined && chosenIndex < count;
  const reveal = useEffectEvent(() => list.current?.reveal(chosenIndex ?? 0));
  useEffect(() => {
    if (canReveal) reveal();
  }, [canReveal]);

  // The page's runs may have to be read again, and the next tap or query overtakes that.
  const query = usePanel((panel) => panel.query);
  const lastTap = useRef<AbortController>(null);
  useEffect(() => () => lastTap.current?.abort(), [query]);
  const choose = (index: number): void => {
    lastTap.current?.abort();
    lastTap.current = new AbortController();
    show(search, index, onJump, lastTap.current.signal).catch(showError);
  };

  return (
    <VirtualList
      ref={list}
      role="list"
      label="Search results"
      spacing={SPACING}
      sections={() => [{ count, columns: 1, cellHeight: 52 * textScale + 20 }]}
      contentKey={query}
      onReady={() => setReady(true)}
      renderCell={(index, frame) => {
        const { pageNumber, text, match } = resultAt(search, index);
        const { before, found, after } = snippetOf(text, match);
        return (
          <CellCard
            key={index}
            frame={frame}
            label={`Page ${pageNumber}, ${before}${found}${after}`}
            isSelected={index === chosenIndex}
            onPress={() => choose(index)}
            style={styles.row}
          >
            <Label variant="label">{`Page ${pageNumber} `}</Label>
            <Label variant="detail" color="secondaryText" numberOfLines={2}>
              {before}
              <Label variant="detail" style={styles.found}>
                {found}
              </Label>
              {after}
            </Label>
          </CellCard>
        );
      }}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  row: { gap: 2, paddingHorizontal: 10, paddingVertical: 8 },
  found: { backgroundColor: theme.tones.orange.tile, color: theme.text, fontFamily: FONT.bold },
}));
