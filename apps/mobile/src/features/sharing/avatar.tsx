import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStylesHook, radii } from '../../ui/theme';

export function Avatar({ displayName }: { displayName: string }) {
  const styles = useStyles();
  const initial = displayName.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View aria-hidden style={styles.avatar}>
      {initial ? (
        <Text variant="headline" color="tint" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon glyph={User} color="tint" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tintFill,
  },
}));
