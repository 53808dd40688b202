import { act, fireEvent, render, screen } from '@testing-library/react-native';
import PawPrint from 'lucide-react-native/icons/paw-print';

import '@/i18n';

import { AppErrorBoundary, AppText, Button, CheckboxRow, ProgressRing, SearchField, SwitchRow, TabBar } from '..';

describe('Button', () => {
  it('ignores a second press while the first is pending', () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    render(<Button label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after the previous one has settled', async () => {
    const onPress = jest.fn(async () => undefined);
    render(<Button label="Save" onPress={onPress} />);

    await act(async () => fireEvent.press(screen.getByRole('button')));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('is busy and disabled while loading', () => {
    render(<Button label="Save" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
  });
});

it.each([
  ['switch', SwitchRow],
  ['checkbox', CheckboxRow],
])('toggles a %s row', (role, Row) => {
  const onChange = jest.fn();
  render(<Row title="Repeat" value onChange={onChange} />);

  fireEvent.press(screen.getByRole(role, { name: 'Repeat', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('clears a search field', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" value="beef" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('clamps a progress ring at 100%', () => {
  render(<ProgressRing progress={1.2} text="67" label="Day 67 of 56" />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

it('marks only the current tab as selected', () => {
  const items = ['Pets', 'Diary'].map((label) => ({
    key: label,
    label,
    icon: PawPrint,
    onPress: jest.fn(),
    isSelected: label === 'Diary',
  }));

  render(<TabBar items={items} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Diary');
});

it('renders the children of the error boundary again on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <AppText>Your pets</AppText>;
  }
  render(<Content />, { wrapper: AppErrorBoundary });
  consoleError.mockRestore();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Your pets')).toBeOnTheScreen();
});
