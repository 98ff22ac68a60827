import { View } from 'react-native';
import { Text } from './text';
import { createStylesHook, spacing } from './theme';

/** The first lines of a tip, a note or a caption. */
export function Quote({ text }: { text: string }) {
  return (
    <View style={useStyles().quote}>
      <Text variant="subhead" numberOfLines={3}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: colors.separator },
}));
