import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Dialog } from './dialog';
import { Sheet } from './sheet';

interface FormSheetProps {
  title: string;
  hasUnsavedText?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it discards typed text, and hides while another screen is on top. */
export function FormSheet({ title, hasUnsavedText, onClose, children }: FormSheetProps) {
  const isFocused = useIsFocused();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // An open Modal would cover a pushed route such as the Paywall.
  if (!isFocused) return null;

  return (
    <Sheet title={title} onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
      {isConfirmingDiscard && (
        <Dialog
          title="Discard changes?"
          message="What you typed hasn't been saved."
          actions={[{ label: 'Discard', variant: 'destructive', onPress: onClose }]}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
