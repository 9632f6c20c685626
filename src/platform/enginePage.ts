import { Asset } from 'expo-asset';

/** The app's end of one loaded engine page. */
export interface EngineLink {
  /** Gives the way to send to the page. */
  onAttach(post: (message: string) => void): void;
  onMessage(message: string): void;
  /** The page could not load, or its process has died. */
  onGone(): void;
}

export function enginePageAsset(): Asset {
  return Asset.fromModule(require('../../generated/engine.html'));
}
