import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showError } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { getLibrary } from '@/services/library';
import { documentIndexIn, type Listing } from '@/services/library/listing';

/** Calls `reveal` with the place in the listing of the document that another screen has just made. */
export function useArrival(listing: Listing, reveal: (index: number) => void): void {
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const newDocumentId = useRoute<ScreenProps<'Library'>['route']>().params?.newDocumentId;
  const { query, isFiltered, documentCount } = listing;

  const arrive = useEffectEvent((index: number | undefined) => {
    // The list cannot scroll to the last place until it has drawn the longer listing.
    if (index !== undefined && index >= documentCount) return;
    // Once only: the list is mounted anew after every empty folder.
    navigation.setParams({ newDocumentId: undefined });
    if (index !== undefined) reveal(listing.folders.length + index);
  });
  useEffect(() => {
    if (newDocumentId === undefined || isFiltered) return;
    let isWanted = true;
    documentIndexIn(getLibrary(), query, newDocumentId).then((index) => isWanted && arrive(index), showError);
    return () => {
      isWanted = false;
    };
  }, [newDocumentId, query, isFiltered, documentCount]);
}
