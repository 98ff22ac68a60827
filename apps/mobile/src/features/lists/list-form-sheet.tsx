import { zodResolver } from '@hookform/resolvers/zod';
import { listHeaderSchema } from '@restaurant-list/core/list';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { Button } from '../../ui/button';
import { FormSheet, type Confirmation } from '../../ui/form-sheet';
import { FormTextField } from '../../ui/form-text-field';
import { spacing } from '../../ui/theme';
import { EmojiSuggestions } from './emoji-suggestions';

const formSchema = listHeaderSchema.pick({ name: true, emoji: true });
export type ListFormValues = z.infer<typeof formSchema>;

interface ListFormSheetProps {
  title: string;
  submitLabel: string;
  defaultValues: ListFormValues;
  confirmation?: Confirmation;
  onSubmit: (values: ListFormValues) => void;
  onClose: () => void;
  /** Further fields, above the submit button. */
  children?: ReactNode;
}

export function ListFormSheet({
  title,
  submitLabel,
  defaultValues,
  confirmation,
  onSubmit,
  onClose,
  children,
}: ListFormSheetProps) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const emoji = useWatch({ control, name: 'emoji' });
  const submitForm = () =>
    void handleSubmit((values) => {
      onClose();
      onSubmit(values);
    })();

  return (
    <FormSheet
      title={title}
      confirmation={confirmation}
      hasUnsavedText={formState.dirtyFields.name}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <View style={styles.emojiField}>
          <FormTextField
            control={control}
            name="emoji"
            label="Emoji"
            selectTextOnFocus
            style={styles.emojiInput}
          />
        </View>
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Date nights"
            autoFocus={defaultValues.name === ''}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        </View>
      </View>
      <EmojiSuggestions
        emoji={emoji}
        onChange={(value) => setValue('emoji', value, { shouldValidate: true })}
      />
      {children}
      <Button label={submitLabel} onPress={submitForm} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  emojiField: { width: 72 },
  emojiInput: { textAlign: 'center' },
  nameField: { flex: 1 },
});
