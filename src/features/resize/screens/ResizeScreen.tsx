import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

export function ResizeScreen({ navigation }: ScreenProps<'Resize'>): ReactElement {
  return (
    <Screen>
      <Header title="Resize" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
