import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

export function WebCaptureScreen({ navigation }: ScreenProps<'WebCapture'>): ReactElement {
  return (
    <Screen>
      <Header title="WebCapture" onBack={() => navigation.goBack()} />
    </Screen>
  );
}
