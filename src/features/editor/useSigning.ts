import { useNavigation } from '@react-navigation/native';
import type { RefObject } from 'react';

import { showError } from '@/components/overlay/Toast';
import type { PageCanvasHandle } from '@/components/pages';
import type { ScreenProps } from '@/components/routes';
import { getLibrary } from '@/services/library';
import { loadSignatures, type Signature, useSignatures } from '@/services/signatures';

import { askForSignature } from './dialogs/SignatureDialog';
import { placeSignature } from './tools/signing';

type Navigation = ScreenProps<'Editor'>['navigation'];

async function savedSignatures(): Promise<Signature[]> {
  await loadSignatures(getLibrary());
  return useSignatures.getState().signatures ?? [];
}

/** Resolves when the editor is in front again. */
function visitManager(navigation: Navigation): Promise<void> {
  return new Promise((resolve) => {
    const stop = navigation.addListener('focus', () => {
      stop();
      resolve();
    });
    navigation.navigate('Signatures');
  });
}

async function chooseSignature(navigation: Navigation): Promise<Signature | undefined> {
  let signatures = await savedSignatures();
  do {
    const answer = await askForSignature(signatures);
    if (answer !== 'manage') return answer;
    await visitManager(navigation);
    signatures = await savedSignatures();
  } while (signatures.length > 0);
  return undefined;
}

/** Gives what the Signature button does: choose one, by way of the manager if need be, and place it. */
export function useSigning(canvas: RefObject<PageCanvasHandle | null>): () => void {
  const navigation = useNavigation<Navigation>();
  return () =>
    void chooseSignature(navigation)
      .then((signature) => signature && placeSignature(signature, canvas.current?.spotInView() ?? null))
      .catch(showError);
}
