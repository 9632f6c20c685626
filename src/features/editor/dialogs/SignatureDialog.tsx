import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Label } from '@/components/Label';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { SignatureImage } from '@/components/SignatureImage';
import { RADIUS, themedStyles } from '@/components/theme';
import type { Signature } from '@/services/signatures';

/** "manage" asks for the Signature Manager. */
type Answer = Signature | 'manage';

export function askForSignature(signatures: readonly Signature[]): Promise<Answer | undefined> {
  return showOverlay<Answer>((close) => <SignatureDialog signatures={signatures} close={close} />);
}

interface SignatureDialogProps {
  signatures: readonly Signature[];
  close(answer?: Answer): void;
}

function SignatureDialog({ signatures, close }: SignatureDialogProps): ReactElement {
  const styles = useStyles();
  const isEmpty = signatures.length === 0;
  return (
    <Dialog
      title={isEmpty ? 'No signatures yet' : 'Place a signature'}
      buttons={[
        { label: 'Cancel', onPress: () => close() },
        {
          label: isEmpty ? 'Add signature' : 'Manage',
          variant: isEmpty ? 'primary' : 'secondary',
          onPress: () => close('manage'),
        },
      ]}
    >
      {isEmpty ? (
        <Label color="secondaryText">
          Draw your signature or import a picture of it. It stays on this device, ready for any document.
        </Label>
      ) : (
        <View style={styles.cards}>
          {signatures.map((signature, index) => (
            <Pressable
              key={signature.id}
              role="button"
              aria-label={`Signature ${index + 1}`}
              onPress={() => close(signature)}
              style={({ pressed }) => [styles.card, pressed && styles.pressed]}
            >
              <SignatureImage signature={signature} style={styles.image} />
            </Pressable>
          ))}
        </View>
      )}
    </Dialog>
  );
}

const useStyles = themedStyles((theme) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    height: 88,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
  },
  image: { flex: 1 },
  pressed: { opacity: 0.6 },
}));
