import { Platform, Switch } from 'react-native';
import { Row, type RowProps } from './row';
import { useColors } from './theme';

const THUMB_COLOR = '#FFFFFF';
// react-native-web reads a separate prop while the switch is on, which defaults to teal.
const WEB_PROPS = Platform.select({ web: { activeThumbColor: THUMB_COLOR } });

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={THUMB_COLOR}
          trackColor={{ false: colors.separator, true: colors.tint }}
          {...WEB_PROPS}
        />
      }
    />
  );
}
