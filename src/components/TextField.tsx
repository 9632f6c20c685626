import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT } from './fonts';
import { Icon, type IconName } from './Icon';
import { Label, MAX_FONT_SCALE } from './Label';
import { RADIUS, themedStyles, useTheme } from './theme';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. It shows above the field, or inside it when there is an icon. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  hint?: string;
}

export function TextField({
  label,
  icon,
  trailing,
  error,
  hint,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const note = error ?? hint;
  return (
    <View style={styles.group}>
      {!icon && (
        <Label aria-hidden variant="label" color="secondaryText">
          {label}
        </Label>
      )}
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholder={icon ? label : undefined}
          placeholderTextColor={theme.secondaryText}
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...input}
          style={[
            styles.input,
            icon && styles.withIcon,
            Boolean(trailing) && styles.withTrailing,
            error !== undefined && styles.invalid,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={theme.secondaryText} size={20} />
          </View>
        )}
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {note !== undefined && (
        <Label aria-live="polite" variant="label" color={error === undefined ? 'secondaryText' : 'danger'}>
          {note}
        </Label>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { gap: 6 },
  line: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.field,
    outlineColor: theme.accent,
    color: theme.text,
    fontFamily: FONT.medium,
    fontSize: 16,
  },
  withIcon: { minHeight: 44, paddingLeft: 40 },
  withTrailing: { paddingRight: 44 },
  invalid: { borderColor: theme.danger, outlineColor: theme.danger },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 0 },
}));
