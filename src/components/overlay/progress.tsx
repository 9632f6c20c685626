import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Task } from '@/domain/task';

import { Label } from '../Label';
import { themedStyles } from '../theme';
import { Dialog } from './Dialog';
import { showOverlay } from './overlays';

/** Work that ends sooner shows no dialog, so nothing flashes. */
const SHOW_AFTER_MS = 250;

interface Progress {
  percent: number;
  detail: string;
}

/** Runs long work behind a dialog with a progress bar and Cancel. The work decides how it stops. */
export async function withProgress<Result>(
  title: string,
  work: (task: Task) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const progress = createStore<Progress>(() => ({ percent: 0, detail: '' }));
  const cancel = (): void => controller.abort();
  let closeDialog = (): void => undefined;
  void showOverlay((close) => {
    closeDialog = close;
    return <ProgressDialog title={title} progress={progress} onCancel={cancel} />;
  }, cancel);
  try {
    return await work({
      signal: controller.signal,
      report: (fractionDone, detail = '') =>
        progress.setState({ percent: Math.round(fractionDone * 100), detail }),
    });
  } finally {
    closeDialog();
  }
}

interface ProgressDialogProps {
  title: string;
  progress: StoreApi<Progress>;
  onCancel(): void;
}

function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement | null {
  const styles = useStyles();
  const percent = useStore(progress, (state) => state.percent);
  const detail = useStore(progress, (state) => state.detail);
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;
  return (
    <Dialog title={title} buttons={[{ label: 'Cancel', onPress: onCancel }]}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Label color="secondaryText" numberOfLines={1}>
        {detail || `${percent}%`}
      </Label>
    </Dialog>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: theme.border, overflow: 'hidden' },
  bar: { height: 8, backgroundColor: theme.accent },
}));
