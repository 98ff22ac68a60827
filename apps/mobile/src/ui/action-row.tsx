import { Icon, type Glyph } from './icon';
import { Row } from './row';

interface ActionRowProps {
  title: string;
  glyph: Glyph;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row that performs an action, in the tint or the danger colour. */
export function ActionRow({ title, glyph, isDestructive, onPress }: ActionRowProps) {
  const color = isDestructive ? 'danger' : 'tint';
  return (
    <Row
      title={title}
      titleColor={color}
      leading={<Icon glyph={glyph} color={color} />}
      onPress={onPress}
    />
  );
}
