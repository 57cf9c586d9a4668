import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from './DateField';

test.each([0, 23])('a date picked at hour %i is that local date, whatever the date is in UTC', (hour) => {
  const onChange = jest.fn();
  render(<DateField label="Date of birth" value="2015-02-10" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date of birth' }));
  const picker = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(new Date(2015, 1, 10, 12));
  act(() => picker.onValueChange({}, new Date(2015, 2, 1, hour, 30)));
  expect(onChange).toHaveBeenCalledWith('2015-03-01');
});

test('a re-render leaves the open picker’s handlers alone, and the newest one hears the choice', () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-02-10" onChange={() => {}} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props;
  screen.rerender(<DateField label="Due" value="2027-02-10" onChange={onChange} />);
  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({ onValueChange, onDismiss });
  act(() => onValueChange({}, new Date(2027, 1, 11)));
  expect(onChange).toHaveBeenCalledWith('2027-02-11');
});
