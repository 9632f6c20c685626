import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

export function FiltersScreen({ navigation }: ScreenProps<'Filters'>): ReactElement {
  return (
    <Screen>
      <Header title="Filters" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
