import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every screen and what it is opened with. */
export type Routes = {
  Library: undefined;
  Editor: { documentId: string };
  ImageViewer: { documentId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
