import { ActivityIndicator } from 'react-native';
import { useColors, type ColorName } from './theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'tint', size = 'small' }: SpinnerProps) {
  const colors = useColors();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />;
}
