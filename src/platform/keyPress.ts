export interface KeyPress {
  key: string;
  /** Ctrl, or Cmd on Apple keyboards. */
  command: boolean;
  shift: boolean;
  /** The key went to a text field. */
  typing: boolean;
}

/** Returns true when it has used the key. */
export type KeyHandler = (press: KeyPress) => boolean;
