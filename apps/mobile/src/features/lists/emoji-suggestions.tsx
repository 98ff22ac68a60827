import { DEFAULT_LIST_EMOJI } from '@restaurant-list/core/list';
import { Text, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { commonStyles, createStylesHook, radii } from '../../ui/theme';

const EMOJIS = [
  DEFAULT_LIST_EMOJI,
  '❤️',
  '⭐',
  '🥂',
  '✈️',
  '🎉',
  '☕',
  '🥐',
  '🍕',
  '🍜',
  '🌮',
  '🍣',
];

interface EmojiSuggestionsProps {
  emoji: string;
  onChange: (emoji: string) => void;
}

export function EmojiSuggestions({ emoji, onChange }: EmojiSuggestionsProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Suggestions" style={styles.grid}>
      {EMOJIS.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === emoji}
          onPress={() => onChange(option)}
          style={({ pressed }) => [
            styles.cell,
            option === emoji && styles.selected,
            pressed && commonStyles.pressed,
          ]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.tint, backgroundColor: colors.tintFill },
  emoji: { fontSize: 26, color: colors.text },
}));
