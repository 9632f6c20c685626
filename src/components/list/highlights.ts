import { themedStyles } from '../theme';

/** The states that every row, card and drop target shows in the same way. Each has a 2 pt border to colour. */
export const useHighlights = themedStyles((theme) => ({
  allowed: { backgroundColor: theme.accentTint, borderColor: theme.accent },
  refused: { backgroundColor: theme.dangerTint, borderColor: theme.danger, opacity: 1 },
  carried: { opacity: 0.4 },
  current: { backgroundColor: theme.accentTint },
  pressed: { backgroundColor: theme.field },
}));
