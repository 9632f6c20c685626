import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, Gradient } from './Button';
import { Label } from './Label';
import { GRADIENT, RADIUS, SHADOW, themedStyles } from './theme';

/** The page behind every screen, clear of the status bar and the home bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaView style={useStyles().screen}>{children}</SafeAreaView>;
}

interface HeaderProps {
  title: string;
  onBack?(): void;
  /** A plain bar in place of the gradient card, where a document should lead. */
  flat?: boolean;
  /** The buttons after the title. */
  children?: ReactNode;
}

export function Header({ title, onBack, flat, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, flat ? styles.flat : styles.floating]}>
      {!flat && <Gradient radius={RADIUS.header} />}
      {onBack && (
        <Button
          label="Back"
          icon="arrow-left"
          iconOnly
          variant={flat ? 'plain' : 'header'}
          onPress={onBack}
        />
      )}
      <Label
        role="heading"
        variant={flat ? 'title' : 'header'}
        color={flat ? 'text' : 'onGradient'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Label>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  floating: {
    marginHorizontal: 10,
    marginTop: 8,
    padding: 12,
    borderRadius: RADIUS.header,
    backgroundColor: GRADIENT[0],
    boxShadow: SHADOW.header,
  },
  flat: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    backgroundColor: theme.card,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
  title: { flex: 1, marginHorizontal: 8, position: 'relative' },
}));
