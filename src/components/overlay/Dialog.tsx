import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '../Button';
import { Label } from '../Label';
import { RADIUS, SHADOW, themedStyles } from '../theme';
import { useLayout } from '../useLayout';
import { showOverlay } from './overlays';

const USUAL_WIDTH = 400;
/** For large text. */
const GREATEST_WIDTH = 640;
/** A button's share of the card, at normal text size, below which the buttons are stacked. */
const LEAST_BUTTON_SHARE = 104;
const MARGIN = 16;

interface DialogProps {
  title: string;
  /** Equal buttons along the bottom. They are secondary unless they say otherwise. */
  buttons: readonly ButtonProps[];
  /** The content has a list that scrolls by itself, and gets a tall card to do so. */
  holdsList?: boolean;
  children?: ReactNode;
}

/** The card of a dialog, for `showOverlay`. A tap beside it does nothing, so typed text is never lost to one. */
export function Dialog({ title, buttons, holdsList, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth, textScale } = useLayout();
  const maxWidth = Math.min(USUAL_WIDTH * textScale, GREATEST_WIDTH, windowWidth - 2 * MARGIN);
  const isStacked = maxWidth < buttons.length * LEAST_BUTTON_SHARE * textScale;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <SafeAreaView style={styles.centre}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.card, { maxWidth }, holdsList && styles.tall]}
        >
          <Label role="heading" variant="title" numberOfLines={3} style={styles.inset}>
            {title}
          </Label>
          {holdsList ? (
            <View style={[styles.content, styles.inset, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, styles.inset]}
            >
              {children}
            </ScrollView>
          )}
          <View style={[styles.buttons, styles.inset, !isStacked && styles.row]}>
            {buttons.map((button) => (
              <Button
                key={button.label}
                variant="secondary"
                {...button}
                style={[styles.button, !isStacked && styles.fill]}
              />
            ))}
          </View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

interface Question<Answer extends string> {
  title: string;
  message: string;
  /** The buttons after Cancel. */
  answers: readonly { label: Answer; variant?: ButtonProps['variant'] }[];
}

/** Resolves with the chosen answer's label, or undefined for Cancel. */
export function ask<Answer extends string>({
  title,
  message,
  answers,
}: Question<Answer>): Promise<Answer | undefined> {
  return showOverlay<Answer>((close) => (
    <Dialog
      title={title}
      buttons={[
        { label: 'Cancel', onPress: () => close() },
        ...answers.map((answer) => ({ ...answer, onPress: () => close(answer.label) })),
      ]}
    >
      <Label color="secondaryText">{message}</Label>
    </Dialog>
  ));
}

export async function askToDiscard(title: string, message: string): Promise<boolean> {
  return (await ask({ title, message, answers: [{ label: 'Discard', variant: 'danger' }] })) !== undefined;
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: MARGIN },
  card: {
    width: '100%',
    flexShrink: 1,
    paddingVertical: 24,
    gap: 12,
    borderRadius: RADIUS.dialog,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
  tall: { height: 640 },
  inset: { paddingHorizontal: 24 },
  content: { gap: 16, paddingVertical: 4 },
  fill: { flex: 1 },
  buttons: { gap: 12, marginTop: 4 },
  row: { flexDirection: 'row' },
  button: { minHeight: 48 },
}));
