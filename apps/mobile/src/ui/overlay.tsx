import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { NestableModal } from './nestable-modal';
import { createStylesHook } from './theme';

interface OverlayProps {
  label: string;
  justifyContent: 'center' | 'flex-end';
  /** Replaces the default fade, for content that animates itself. */
  scrimOpacity?: Animated.AnimatedInterpolation<number>;
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer over a scrim. A tap on the scrim, Escape or Android's back button closes it. */
export function Overlay({ label, justifyContent, scrimOpacity, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  // An open Modal would cover a pushed route, such as the Paywall or an incoming share.
  if (!isFocused) return null;

  return (
    <NestableModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={scrimOpacity ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: scrimOpacity }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { justifyContent }]}
      >
        {children}
      </KeyboardAvoidingView>
    </NestableModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
}));
