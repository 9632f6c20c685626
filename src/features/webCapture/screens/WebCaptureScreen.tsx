import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { ask } from '@/components/overlay/Dialog';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { useLayout } from '@/components/useLayout';
import { LOAD_FAILURES } from '@/domain/loadFailures';
import type { Size } from '@/domain/pageGeometry';
import { PAPER_SIZES } from '@/domain/paper';
import { isSecure, ONLY_WEB_ADDRESSES } from '@/domain/webAddress';
import { announce } from '@/platform/input';
import { eraseCookies } from '@/platform/siteData';
import { getLibrary } from '@/services/library';
import { PageVisit } from '@/services/webCapture/PageVisit';
import { savePage } from '@/services/webCapture/savePage';

import { AddressBar } from '../components/AddressBar';
import { PagePane } from '../components/PagePane';

const PAPERS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' },
] as const;
const ORIENTATIONS = [
  { value: false, label: 'Portrait' },
  { value: true, label: 'Landscape' },
];

function confirmPlainPage(): Promise<string | undefined> {
  return ask({
    title: 'This page is not secure',
    message: 'It came without encryption, so somebody may have changed it on the way.',
    answers: [{ label: 'Save anyway', variant: 'primary' }],
  });
}

/** The id of the new document, if one was made. */
async function save(visit: PageVisit, folderId: string, paper: Size): Promise<string | undefined> {
  if (!isSecure(visit.state.getState().address) && !(await confirmPlainPage())) return undefined;
  try {
    const { id, name } = await withProgress('Saving as PDF', (task) =>
      savePage(getLibrary(), folderId, visit, paper, task),
    );
    showToast({ message: `Saved "${name}"` });
    return id;
  } catch (error) {
    showError(error);
    return undefined;
  }
}

export function WebCaptureScreen({ navigation, route }: ScreenProps<'WebCapture'>): ReactElement {
  const { rowDirection, isNarrow } = useLayout();
  const [visit] = useState(() => new PageVisit(() => showToast({ message: ONLY_WEB_ADDRESSES })));
  const state = useStore(visit.state);
  const [paperName, setPaperName] = useState<'A4' | 'Letter'>('A4');
  const [isLandscape, setLandscape] = useState(false);
  const failure = state.stage === 'failed' ? state.failure : null;

  useEffect(() => {
    if (failure) announce(LOAD_FAILURES[failure].title);
  }, [failure]);
  useEffect(
    () => () => {
      visit.close();
      if (visit.state.getState().stage !== 'empty') eraseCookies();
    },
    [visit],
  );

  async function saveAndLeave(): Promise<void> {
    const { width, height } = PAPER_SIZES[paperName];
    const paper = isLandscape ? { width: height, height: width } : { width, height };
    const newDocumentId = await save(visit, route.params.folderId, paper);
    if (newDocumentId) navigation.popTo('Library', { newDocumentId });
  }

  return (
    <Screen>
      <Header title="Web to PDF" onBack={() => navigation.goBack()} />
      <View style={styles.content}>
        <AddressBar address={state.address} onOpen={(address) => void visit.open(address)} />
        <PagePane visit={visit} state={state} />
        <View style={[styles.footer, { flexDirection: rowDirection }]}>
          <View style={styles.choices}>
            <Choice label="Paper size" options={PAPERS} value={paperName} onChange={setPaperName} />
            <Choice label="Orientation" options={ORIENTATIONS} value={isLandscape} onChange={setLandscape} />
          </View>
          <Button
            label="Save as PDF"
            icon="file-download-outline"
            variant="primary"
            disabled={state.stage !== 'shown'}
            style={[styles.save, isNarrow && styles.wide]}
            onPress={() => void saveAndLeave()}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, paddingHorizontal: 10, paddingVertical: 12 },
  footer: { flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'space-between', gap: 12 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 24, rowGap: 12 },
  save: { paddingHorizontal: 20 },
  wide: { width: '100%' },
});
