import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { hideToast, showError } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { useLayout } from '@/components/useLayout';
import { messageOf } from '@/domain/errors';
import { getLibrary } from '@/services/library';
import { loadSignatures, MAX_SIGNATURES, useSignatures } from '@/services/signatures';

import { importSignatures, requireRoom } from '../changes';
import { DrawingCard } from '../components/DrawingCard';
import { SignatureList } from '../components/SignatureList';

export function SignaturesScreen({ navigation }: ScreenProps<'Signatures'>): ReactElement {
  const { isNarrow } = useLayout();
  const signatures = useSignatures((state) => state.signatures);
  const [isDrawing, setDrawing] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => {
    if (failure === null) loadSignatures(getLibrary()).catch((error) => setFailure(messageOf(error)));
  }, [failure]);

  const draw = async (): Promise<void> => {
    requireRoom();
    hideToast();
    setDrawing(true);
  };
  const buttons = (variant: ButtonVariant, iconOnly = false): ReactElement => (
    <>
      <Button
        label="Draw signature"
        icon="draw"
        {...{ variant, iconOnly }}
        onPress={() => void draw().catch(showError)}
      />
      <Button
        label="Import image"
        icon="image-plus-outline"
        {...{ variant, iconOnly }}
        onPress={() => void importSignatures().catch(showError)}
      />
    </>
  );

  const content = (): ReactElement | null => {
    if (failure !== null) {
      return (
        <EmptyState icon="alert-circle-outline" title="Your signatures couldn't be read" message={failure}>
          <Button label="Retry" icon="refresh" variant="gradient" onPress={() => setFailure(null)} />
        </EmptyState>
      );
    }
    if (isDrawing) {
      return (
        <View style={styles.drawing}>
          <DrawingCard onClose={() => setDrawing(false)} />
        </View>
      );
    }
    if (signatures?.length === 0) {
      return (
        <EmptyState
          icon="signature-freehand"
          title="No signatures yet"
          message="Draw one, or import a photo of one in dark ink on light paper."
        >
          {buttons('gradient')}
        </EmptyState>
      );
    }
    return (
      signatures && (
        <>
          <Label variant="label" color="secondaryText" style={styles.count}>
            {`${signatures.length} of ${MAX_SIGNATURES} kept. Place one with the Signature tool in a PDF.`}
          </Label>
          <SignatureList signatures={signatures} />
        </>
      )
    );
  };

  return (
    <Screen>
      <Header title="Signatures" onBack={() => navigation.goBack()}>
        {!isDrawing && Boolean(signatures?.length) && buttons('header', isNarrow)}
      </Header>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  count: { marginHorizontal: 20, marginTop: 16 },
});
