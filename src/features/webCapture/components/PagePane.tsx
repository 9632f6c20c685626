import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ask } from '@/components/overlay/Dialog';
import { RADIUS, themedStyles, useTheme } from '@/components/theme';
import { LOAD_FAILURES, type LoadFailure } from '@/domain/loadFailures';
import { isSecure } from '@/domain/webAddress';
import { WebPageView } from '@/platform/webPage';
import type { PageVisit, VisitState } from '@/services/webCapture/PageVisit';

const ICONS: Partial<Record<LoadFailure, IconName>> = {
  offline: 'wifi-off',
  timeout: 'timer-sand',
  certificate: 'shield-alert-outline',
  onlyPlain: 'lock-open-outline',
  needsTablet: 'tablet',
};

async function offerPlain(visit: PageVisit): Promise<void> {
  const answer = await ask({
    title: 'Load without encryption?',
    message: 'This page is not secure. Others on the network can read it, change it and see what you type.',
    answers: [{ label: 'Load anyway', variant: 'danger' }],
  });
  if (answer) await visit.openPlain();
}

/** The webpage, or what stands in its place. */
export function PagePane({ visit, state }: { visit: PageVisit; state: VisitState }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.pane}>
      {state.stage === 'empty' && (
        <EmptyState
          icon="web"
          title="Save a webpage as a PDF"
          message="Enter its address above. The PDF is made on this device."
        />
      )}
      {state.stage === 'failed' && (
        <EmptyState icon={ICONS[state.failure] ?? 'alert-circle-outline'} {...LOAD_FAILURES[state.failure]}>
          {state.failure !== 'needsTablet' && (
            <Button label="Retry" variant="gradient" onPress={() => void visit.retry()} />
          )}
          {state.offersPlain && (
            <Button
              label="Load without encryption"
              variant="secondary"
              onPress={() => void offerPlain(visit)}
            />
          )}
        </EmptyState>
      )}
      {state.view && !isSecure(state.address) && (
        <View style={styles.warning}>
          <Icon name="lock-open-outline" color={theme.tones.red.ink} size={18} />
          <Label variant="label" style={styles.warningText}>
            This page is not secure
          </Label>
        </View>
      )}
      {state.view && <WebPageView key={state.view.key} url={state.view.url} listener={visit} />}
      {state.stage === 'loading' && (
        <ActivityIndicator aria-label="Loading the page" color={theme.accent} style={styles.spinner} />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: theme.tones.red.tile,
  },
  warningText: { flexShrink: 1, color: theme.tones.red.ink },
  spinner: {
    position: 'absolute',
    top: 48,
    alignSelf: 'center',
    padding: 12,
    borderRadius: 24,
    backgroundColor: theme.card,
    pointerEvents: 'none',
  },
}));
