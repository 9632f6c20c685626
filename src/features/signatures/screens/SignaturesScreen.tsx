import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

export function SignaturesScreen({ navigation }: ScreenProps<'Signatures'>): ReactElement {
  return (
    <Screen>
      <Header title="Signatures" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
