import type { SignInResponse } from '@restaurant-list/core/auth';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '../../data/app-provider';
import { ScrollContent } from '../../ui/scroll-content';
import { createStylesHook, spacing } from '../../ui/theme';
import { DeletionNotice, setDeletionNotice } from '../account/deletion-notice';
import { AppleSignInButton } from './apple-sign-in-button';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import {
  clearPendingSignIn,
  loadPendingSignIn,
  savePendingSignIn,
  type CodeChallenge,
} from './pending-sign-in';
import { WelcomeHero } from './welcome-hero';

// Anything else, such as `//example.com`, would redirect to another site.
const APP_PATH_PATTERN = /^\/\w/;
const SHARED_LINK_PATH_PATTERN = /^\/(s|join)\//;

export function SignInScreen({ returnPath = '' }: { returnPath?: string }) {
  const styles = useStyles();
  const { user, startSession } = useSession();
  const [resumedSignIn] = useState(loadPendingSignIn);
  const [challenge, setChallenge] = useState(resumedSignIn?.challenge);
  const destination = APP_PATH_PATTERN.test(returnPath)
    ? returnPath
    : (resumedSignIn?.returnPath ?? '/');

  function showCodeForm(newChallenge: CodeChallenge) {
    savePendingSignIn(newChallenge, destination);
    setChallenge(newChallenge);
  }

  function showEmailForm() {
    clearPendingSignIn();
    setChallenge(undefined);
  }

  async function completeSignIn(response: SignInResponse) {
    clearPendingSignIn();
    setDeletionNotice(null);
    await startSession(response);
  }

  if (user) return <Redirect href={destination} />;
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollContent>
          <DeletionNotice />
          <WelcomeHero hasSharedLink={SHARED_LINK_PATH_PATTERN.test(destination)} />
          <View style={styles.form}>
            {challenge === undefined ? (
              <>
                <EmailForm onCodeSent={(email) => showCodeForm({ email })} />
                {Platform.OS === 'ios' && (
                  <AppleSignInButton onSignedIn={completeSignIn} onJoinRequired={showCodeForm} />
                )}
              </>
            ) : (
              <CodeForm
                challenge={challenge}
                onSignedIn={completeSignIn}
                onCancel={showEmailForm}
              />
            )}
          </View>
        </ScrollContent>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  form: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 400,
    paddingBottom: spacing.xl,
  },
}));
