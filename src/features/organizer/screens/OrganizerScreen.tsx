import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

export function OrganizerScreen({ navigation }: ScreenProps<'Organizer'>): ReactElement {
  return (
    <Screen>
      <Header title="Organizer" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
