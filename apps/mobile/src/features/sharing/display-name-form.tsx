import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@restaurant-list/core/user';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSyncEngine } from '../../data/account-provider';
import { useUser } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Text } from '../../ui/text';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps) {
  const user = useUser();
  const { submitEdit } = useSyncEngine();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user.displayName },
  });

  function saveDisplayName({ displayName }: z.infer<typeof formSchema>) {
    submitEdit({ type: 'user.setDisplayName', displayName });
    onSaved?.();
  }
  const submitForm = () => void handleSubmit(saveDisplayName)();

  return (
    <>
      <Text color="secondaryText">
        Friends see this name on lists you share or join. Your email stays private.
      </Text>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
