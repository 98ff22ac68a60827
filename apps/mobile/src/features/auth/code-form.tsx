import { zodResolver } from '@hookform/resolvers/zod';
import {
  signInCodeSchema,
  signInResponseSchema,
  type SignInResponse,
} from '@restaurant-list/core/auth';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useApi } from '../../data/app-provider';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import type { CodeChallenge } from './pending-sign-in';
import { getSignInErrorMessage } from './sign-in-error';
import { useCodeRequest } from './use-code-request';

const formSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  challenge: CodeChallenge;
  onSignedIn: (response: SignInResponse) => Promise<void>;
  onCancel: () => void;
}

export function CodeForm({ challenge, onSignedIn, onCancel }: CodeFormProps) {
  const { email, joinToken } = challenge;
  const api = useApi();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const verification = useMutation({
    mutationFn: (code: string) =>
      api.requestJson({
        method: 'POST',
        path: joinToken ? '/auth/apple/join' : '/auth/otp',
        body: { ...challenge, code },
        schema: signInResponseSchema,
      }),
    onSuccess: onSignedIn,
  });
  const codeRequest = useCodeRequest(() => {
    reset();
    verification.reset();
    showSuccessToast('New code sent');
  });
  const submitForm = () => void handleSubmit(({ code }) => verification.mutate(code))();

  function verifyCodeIfComplete(text: string) {
    const { data: code } = signInCodeSchema.safeParse(text);
    if (code && !verification.isPending) verification.mutate(code);
  }

  return (
    <>
      {joinToken !== undefined && (
        <Text color="secondaryText">
          This email already has an account. Confirm it once to use it with Sign in with Apple.
        </Text>
      )}
      <Text>
        We sent a code to <Text variant="headline">{email}</Text>
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={getSignInErrorMessage(verification.error ?? codeRequest.error)}
        onChangeText={verifyCodeIfComplete}
      />
      <Button label="Sign in" isLoading={verification.isPending} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="secondary"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
      <Button label="Use another email" variant="plain" onPress={onCancel} />
    </>
  );
}
