import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { spacing } from './theme';

export interface Confirmation {
  title: string;
  message: string;
  actionLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

interface FormSheetProps {
  title: string;
  hasUnsavedText?: boolean;
  /** Replaces the form until it is answered. */
  confirmation?: Confirmation;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it discards typed text. */
export function FormSheet({
  title,
  hasUnsavedText,
  confirmation,
  onClose,
  children,
}: FormSheetProps) {
  const [discardConfirmation, setDiscardConfirmation] = useState<Confirmation>();

  const confirmDiscard = () =>
    setDiscardConfirmation({
      title: 'Discard changes?',
      message: "What you typed hasn't been saved.",
      actionLabel: 'Discard',
      onConfirm: onClose,
      onCancel: () => setDiscardConfirmation(undefined),
    });

  const activeConfirmation = confirmation ?? discardConfirmation;
  return activeConfirmation ? (
    <Sheet title={activeConfirmation.title} onClose={activeConfirmation.onCancel}>
      <ConfirmationContent {...activeConfirmation} />
    </Sheet>
  ) : (
    <Sheet title={title} onClose={hasUnsavedText ? confirmDiscard : onClose}>
      {children}
    </Sheet>
  );
}

function ConfirmationContent({ message, actionLabel, onConfirm, onCancel }: Confirmation) {
  return (
    <>
      <Text role="alert" color="secondaryText">
        {message}
      </Text>
      <View style={styles.buttons}>
        <Button label={actionLabel} variant="destructive" onPress={onConfirm} />
        <Button label="Cancel" variant="plain" onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
