import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from './separator';
import { Text } from './text';
import { createStylesHook, radii, spacing } from './theme';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A rounded group of rows with separators between them. */
export function Section({ title, footer, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text role="heading" variant="label" color="secondaryText">
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && <Separator />}
            {child}
          </>
        ))}
      </View>
      {Boolean(footer) && (
        <Text variant="footnote" color="secondaryText">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: spacing.sm },
  group: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surface },
}));
