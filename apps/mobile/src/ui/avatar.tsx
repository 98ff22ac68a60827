import UserRound from 'lucide-react-native/icons/user-round';
import { IconBadge } from './icon-badge';

export function Avatar({ displayName, size }: { displayName: string; size?: number }) {
  const initial = displayName.match(/\p{L}/u)?.[0].toUpperCase();
  return <IconBadge glyph={UserRound} initial={initial} size={size} />;
}
