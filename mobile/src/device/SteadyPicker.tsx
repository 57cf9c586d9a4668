import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';

type PickerProps = ComponentProps<typeof DateTimePicker>;
type ValueChange = NonNullable<PickerProps['onValueChange']>;

/** On Android the library resets its open dialog whenever a handler changes, which any re-render would do. */
export function SteadyPicker(props: PickerProps): ReactNode {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const onValueChange = useCallback<ValueChange>(
    (...change) => latest.current.onValueChange?.(...change),
    [],
  );
  const onDismiss = useCallback(() => latest.current.onDismiss?.(), []);
  return <DateTimePicker {...props} onValueChange={onValueChange} onDismiss={onDismiss} />;
}
