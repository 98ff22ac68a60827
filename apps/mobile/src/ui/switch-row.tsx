import { Platform, StyleSheet, Switch, View } from 'react-native';
import { Row, type RowProps } from './row';
import { useColors } from './theme';

const THUMB_COLOR = '#FFFFFF';
// react-native-web's `activeThumbColor` defaults to teal, and `inert` removes a second tab stop.
const WEB_PROPS = Platform.select({ web: { activeThumbColor: THUMB_COLOR, inert: true } });

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a Switch alone is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={THUMB_COLOR}
            trackColor={{ false: colors.separator, true: colors.tint }}
            {...WEB_PROPS}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
