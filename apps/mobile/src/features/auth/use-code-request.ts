import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../data/app-provider';

export function useCodeRequest(onCodeSent: (email: string) => void) {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.requestText({ method: 'POST', path: '/auth/otp/request', body: { email } }),
    onSuccess: (_response, email) => onCodeSent(email),
  });
}
