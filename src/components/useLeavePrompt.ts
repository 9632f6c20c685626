import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { askBeforeClosing } from '@/platform/closing';

/** While the screen holds unsaved work, every way out of it waits for `mayLeave`. */
export function useLeavePrompt(isUnsaved: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, ({ data }) => {
    void mayLeave().then((isAllowed) => isAllowed && navigation.dispatch(data.action));
  });
  useEffect(() => (isUnsaved ? askBeforeClosing() : undefined), [isUnsaved]);
}
