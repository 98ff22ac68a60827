import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@restaurant-list/core/auth';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { getSignInErrorMessage } from './sign-in-error';
import { useCodeRequest } from './use-code-request';

const formSchema = z.object({ email: emailSchema });

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const codeRequest = useCodeRequest(onCodeSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const submitForm = () => void handleSubmit(({ email }) => codeRequest.mutate(email))();

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        error={getSignInErrorMessage(codeRequest.error)}
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" isLoading={codeRequest.isPending} onPress={submitForm} />
    </>
  );
}
