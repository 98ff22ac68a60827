import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { createStylesHook, radii, spacing, typography, useColors } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.tint}
        // iOS moves a multiline field above the keyboard only when the field itself does not scroll.
        scrollEnabled={!inputProps.multiline}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          hasError && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {hasError && (
        <Text role="alert" variant="subhead" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.separator,
    outlineColor: colors.tint,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
