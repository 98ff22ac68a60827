import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { getAnimationDurationMs } from './motion';
import { createStylesHook, radii } from './theme';

const ANIMATION_DURATION_MS = 500;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const [animatedProgress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(animatedProgress, {
      toValue: progress,
      duration: getAnimationDurationMs(ANIMATION_DURATION_MS),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedProgress, progress]);

  const width = animatedProgress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.fill },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.tint },
}));
