import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every screen and what it is opened with. */
export type Routes = {
  /** The library scrolls to a new document of the current folder. */
  Library: { newDocumentId?: string } | undefined;
  Editor: { documentId: string };
  /** These three work on the document that the editor has open. `pageId` is the page that was being read. */
  Organizer: { pageId: string };
  Filters: { pageId: string };
  Resize: undefined;
  Merge: { documentIds: string[]; folderId: string };
  WebCapture: { folderId: string };
  Signatures: undefined;
  ImageViewer: { documentId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
