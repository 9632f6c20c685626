import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Signature } from '@/services/signatures';

import { PAPER, RADIUS } from './theme';
import { useFileUri } from './useFileUri';

interface SignatureImageProps {
  signature: Signature;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
}

/** A saved signature on paper, since dark ink would vanish in the dark theme. Its parent names it. */
export function SignatureImage({ signature, style }: SignatureImageProps): ReactElement {
  const uri = useFileUri(signature.imagePath);
  return (
    <View aria-hidden style={[styles.paper, style]}>
      {uri !== null && (
        // A disk cache would keep the signature after it is deleted.
        <Image source={{ uri }} cachePolicy="none" contentFit="contain" alt="" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 8, borderRadius: RADIUS.control, backgroundColor: PAPER, pointerEvents: 'none' },
  image: { flex: 1 },
});
