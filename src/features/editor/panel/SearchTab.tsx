import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { TextField } from '@/components/TextField';
import { countOf, formatNumber } from '@/domain/format';

import { PanelNotice } from './PanelNotice';
import { MAX_LISTED, SearchResults } from './SearchResults';
import { usePanel } from './store';
import { type Jump, SPACING } from './tabs';
import { type Search, useSearch } from './useSearch';

/** A paragraph. The pattern of a pasted book would take long to compile. */
const MAX_QUERY_LENGTH = 500;

function setQuery(query: string): void {
  usePanel.setState({ query, chosen: null });
}

function summaryOf({ hits, matchCount, pagesSearched, pageCount, failure }: Search): string {
  const found = countOf(matchCount, 'result');
  if (failure !== undefined) return `${found}, stopped at page ${pagesSearched + 1}`;
  if (pagesSearched < pageCount) return `Searching page ${pagesSearched + 1}…`;
  const listed = matchCount > MAX_LISTED ? `. The first ${formatNumber(MAX_LISTED)} are listed.` : '';
  return `${found} on ${countOf(hits.length, 'page')}${listed}`;
}

export function SearchTab({ onJump }: { onJump: Jump }): ReactElement {
  const query = usePanel((panel) => panel.query);
  const [search, retry] = useSearch(query);
  return (
    <>
      <View style={styles.above}>
        <TextField
          label="Search text"
          icon="magnify"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={query === ''}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            query !== '' && <Button label="Clear text" icon="close" iconOnly onPress={() => setQuery('')} />
          }
        />
      </View>
      {search ? (
        <Outcome search={search} onRetry={retry} onJump={onJump} />
      ) : (
        <PanelNotice icon="text-search" title="Find in this PDF" message="Type a word or a phrase." />
      )}
    </>
  );
}

function Outcome(props: { search: Search; onRetry(): void; onJump: Jump }): ReactElement {
  const { search, onRetry, onJump } = props;
  const { matchCount, failure, hasText } = search;
  const isFinished = search.pagesSearched === search.pageCount;
  const retry = <Button label="Retry" icon="refresh" variant="primary" onPress={onRetry} />;

  if (matchCount === 0 && failure !== undefined) {
    return (
      <PanelNotice icon="alert-circle-outline" title="The search couldn't finish" message={failure}>
        {retry}
      </PanelNotice>
    );
  }
  if (matchCount === 0 && isFinished) {
    return hasText ? (
      <PanelNotice
        icon="magnify-close"
        title="No matches"
        message="Check the spelling, or try fewer words."
      />
    ) : (
      <PanelNotice
        icon="image-outline"
        title="No searchable text"
        message="These pages are pictures or blank. Look through the thumbnails instead."
      />
    );
  }
  return (
    <>
      <View style={[styles.above, styles.summary]}>
        <Label aria-live={isFinished ? 'polite' : 'off'} variant="detail" color="secondaryText">
          {summaryOf(search)}
        </Label>
        {failure !== undefined && (
          <>
            <Label variant="detail" color="danger">
              {failure}
            </Label>
            {retry}
          </>
        )}
      </View>
      <SearchResults search={search} onJump={onJump} />
    </>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: SPACING.padding, paddingTop: SPACING.padding },
  summary: { gap: 8, paddingBottom: 4 },
});
