import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { Label } from '@/components/Label';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { Slider } from '@/components/Slider';
import { RADIUS, SHADOW, themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { appliesTo, type Filter, FILTER_NAMES, THRESHOLD } from '@/domain/filters';
import { getEditSession } from '@/services/editing';
import { applyFilter } from '@/services/filters';

import { PagePreview } from '../components/PagePreview';
import { doneMessage, outcomeOf, PICTURE_LIMITS } from '../wording';

const FILTER_OPTIONS = FILTER_NAMES.map((value) => ({ value, label: value }));
const PAGE_OPTIONS = [
  { value: false, label: 'This page' },
  { value: true, label: 'All pages' },
];

export function FiltersScreen({ navigation, route }: ScreenProps<'Filters'>): ReactElement {
  const styles = useStyles();
  const { width, height, isNarrow, rowDirection, textScale } = useLayout();
  // Only Apply changes the plan while this screen shows, and then it closes.
  const [{ pages }] = useState(() => getEditSession().plan);
  const [filter, setFilter] = useState<Filter>({ name: 'Grayscale', threshold: THRESHOLD.usual });
  const [isAllPages, setAllPages] = useState(false);
  const [isApplying, setApplying] = useState(false);

  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === route.params.pageId),
  );
  const page = pages[pageIndex];
  const chosenPages = isAllPages ? pages : pages.slice(pageIndex, pageIndex + 1);
  const changedCount = chosenPages.filter((each) => appliesTo(filter, each)).length;
  const isStacked = isNarrow || width < height;
  // The card's height is fixed, so that the chips stay under the finger when the slider appears.
  const below = isNarrow
    ? ({ height: 500 * textScale, maxHeight: '70%' } as const)
    : ({ height: 440 * textScale, maxHeight: '60%' } as const);

  const apply = (): void => {
    setApplying(true);
    withProgress('Applying the filter', (task) =>
      applyFilter(getEditSession(), chosenPages, filter, task),
    ).then(
      () => {
        if (navigation.isFocused()) navigation.goBack();
        showToast({ message: doneMessage(filter, changedCount) });
      },
      (error: unknown) => {
        showError(error);
        setApplying(false);
      },
    );
  };

  return (
    <Screen>
      <Header title="Filters" onBack={() => navigation.goBack()} />
      <View style={[styles.body, { flexDirection: isStacked ? 'column-reverse' : rowDirection }]}>
        <View style={[styles.card, isStacked ? below : styles.beside]}>
          <ScrollView contentContainerStyle={styles.controls}>
            <Choice
              label="Filter"
              options={FILTER_OPTIONS}
              value={filter.name}
              onChange={(name) => setFilter({ ...filter, name })}
            />
            {filter.name === 'Black & White' && (
              <Slider
                label="Threshold"
                value={filter.threshold}
                min={THRESHOLD.min}
                max={THRESHOLD.max}
                onChange={(threshold) => setFilter({ ...filter, threshold })}
              />
            )}
            <Choice label="Apply to" options={PAGE_OPTIONS} value={isAllPages} onChange={setAllPages} />
            <Label aria-live="polite">{outcomeOf(filter, isAllPages, changedCount)}</Label>
            {filter.name !== 'Original' && (
              <Label variant="detail" color="secondaryText">
                {PICTURE_LIMITS}
              </Label>
            )}
          </ScrollView>
          <Button
            label="Apply"
            variant="primary"
            disabled={changedCount === 0 || isApplying}
            onPress={apply}
            style={styles.apply}
          />
        </View>
        {page && <PagePreview page={page} pageNumber={pageIndex + 1} filter={filter} />}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  body: { flex: 1, padding: 10, gap: 10 },
  card: { borderRadius: RADIUS.card, backgroundColor: theme.card, boxShadow: SHADOW.card },
  beside: { width: 320 },
  controls: { padding: 16, gap: 16 },
  apply: { minHeight: 48, margin: 16, marginTop: 8 },
}));
