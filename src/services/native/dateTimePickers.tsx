import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { DateTimePickerProps } from '../pickers';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      onValueChange={(_event, value) => props.onChange(value)}
      themeVariant={colorScheme}
      accentColor={colors.accent}
      style={styles.picker}
    />
  );
}

/** The library's own component reopens the dialog whenever a callback's identity changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const handleChange = useEffectEvent((value: Date) => {
    props.onChange(value);
    props.onDismiss();
  });
  const getDates = useEffectEvent(() => ({ value: props.value, minimumDate: props.minimumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      onValueChange: (_event, value) => handleChange(value),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
