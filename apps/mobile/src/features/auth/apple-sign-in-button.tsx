import {
  appleSignInResponseSchema,
  type AppleJoinChallenge,
} from '@restaurant-list/core/apple-sign-in';
import type { SignInResponse } from '@restaurant-list/core/auth';
import { useMutation } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet, View } from 'react-native';
import { useApi, useServices } from '../../data/app-provider';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { radii, useThemeName } from '../../ui/theme';
import { getSignInErrorMessage } from './sign-in-error';

const BUTTON_STYLES_BY_THEME = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

interface AppleSignInButtonProps {
  onSignedIn: (response: SignInResponse) => Promise<void>;
  onJoinRequired: (challenge: AppleJoinChallenge) => void;
}

export function AppleSignInButton({ onSignedIn, onJoinRequired }: AppleSignInButtonProps) {
  const api = useApi();
  const { requestAppleCredential } = useServices();
  const themeName = useThemeName();
  const signIn = useMutation({
    async mutationFn() {
      const credential = await requestAppleCredential();
      if (!credential) return;
      const response = await api.requestJson({
        method: 'POST',
        path: '/auth/apple',
        body: credential,
        schema: appleSignInResponseSchema,
      });
      if ('joinToken' in response) onJoinRequired(response);
      else await onSignedIn(response);
    },
  });

  if (signIn.isPending) {
    return (
      <View style={styles.button}>
        <Spinner />
      </View>
    );
  }
  return (
    <>
      <AppleAuthenticationButton
        aria-label="Sign in with Apple"
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={BUTTON_STYLES_BY_THEME[themeName]}
        cornerRadius={radii.control}
        style={styles.button}
        onPress={() => signIn.mutate()}
      />
      {signIn.isError && (
        <Text role="alert" variant="footnote" color="danger" align="center">
          {getSignInErrorMessage(signIn.error)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', width: '100%', height: 50 },
});
