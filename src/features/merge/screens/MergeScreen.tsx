import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

export function MergeScreen({ navigation }: ScreenProps<'Merge'>): ReactElement {
  return (
    <Screen>
      <Header title="Merge" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
