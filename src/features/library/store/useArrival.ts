import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { showError } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { getLibrary } from '@/services/library';
import { type ListingQuery, readListing } from '@/services/library/listing';

/** Reading further down a folder would hold up the person's next change. */
const SEARCHED_DOCUMENTS = 2000;

/** Calls `reveal` with the place in the listing of the document that another screen has just made. */
export function useArrival(query: ListingQuery, reveal: (index: number) => void): void {
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const newDocumentId = useRoute<ScreenProps<'Library'>['route']>().params?.newDocumentId;
  // State, so that the list has drawn the longer listing before it scrolls.
  const [arrival, setArrival] = useState<{ index: number }>();

  const locate = useEffectEvent(async (id: string) => {
    // Once only: the list is mounted anew after every empty folder.
    navigation.setParams({ newDocumentId: undefined });
    const { folders, documents } = await readListing(getLibrary(), query, 0, SEARCHED_DOCUMENTS);
    const index = documents.findIndex((each) => each.id === id);
    return index < 0 ? undefined : { index: folders.length + index };
  });
  useEffect(() => {
    if (newDocumentId !== undefined) locate(newDocumentId).then(setArrival, showError);
  }, [newDocumentId]);

  const show = useEffectEvent(reveal);
  useEffect(() => {
    if (arrival) show(arrival.index);
  }, [arrival]);
}
