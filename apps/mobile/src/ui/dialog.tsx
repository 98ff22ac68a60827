import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { createStylesHook, radii, spacing } from './theme';

interface DialogProps {
  title: string;
  message: string;
  /** The choices above Cancel. */
  actions: ButtonProps[];
  onCancel: () => void;
}

/** A question that is open while it is mounted. `Alert.alert` does nothing in a browser. */
export function Dialog({ title, message, actions, onCancel }: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay label={title} justifyContent="center" onClose={onCancel}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
