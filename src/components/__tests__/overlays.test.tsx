import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import '@/i18n';

import { AppText, OptionSheet, OverlayProvider, Sheet, TextField, useConfirm, useToast } from '..';

beforeEach(() => jest.useFakeTimers());

describe('useToast', () => {
  function renderToast(options) {
    const { result } = renderHook(useToast, { wrapper: OverlayProvider });
    act(() => result.current(options));
    return result.current;
  }

  it('announces the message to screen readers', () => {
    renderToast({ message: 'Mila saved' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Mila saved');
  });

  it('hides the toast after its timeout', () => {
    renderToast({ message: 'Saved' });

    act(() => jest.advanceTimersByTime(3500));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('restarts the timeout for a replacing toast', () => {
    const showToast = renderToast({ message: 'Saved' });
    act(() => jest.advanceTimersByTime(3000));

    act(() => showToast({ message: 'Copied' }));
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByRole('status')).toHaveTextContent('Copied');
  });

  it('hides the toast when a sheet opens', () => {
    function ToastWithSheet({ isSheetVisible }) {
      const showToast = useToast();
      return (
        <>
          <AppText onPress={() => showToast({ message: 'Saved' })}>Save</AppText>
          <Sheet title="Note" isVisible={isSheetVisible} onClose={jest.fn()} />
        </>
      );
    }
    render(<ToastWithSheet isSheetVisible={false} />, { wrapper: OverlayProvider });
    fireEvent.press(screen.getByText('Save'));

    screen.rerender(<ToastWithSheet isSheetVisible />);

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('calls onUndo and closes', () => {
    const onUndo = jest.fn();
    renderToast({ message: 'Deleted', onUndo });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});

describe('useConfirm', () => {
  function openDialog(confirm) {
    let confirmation;
    act(() => {
      confirmation = confirm({ title: 'Delete Mila?', confirmLabel: 'Delete', isDestructive: true });
    });
    return confirmation;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (name, expected) => {
    const { result } = renderHook(useConfirm, { wrapper: OverlayProvider });
    const confirmation = openDialog(result.current);

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(confirmation).resolves.toBe(expected);
  });

  it('resolves a replaced dialog to false', async () => {
    const { result } = renderHook(useConfirm, { wrapper: OverlayProvider });
    const firstConfirmation = openDialog(result.current);

    openDialog(result.current);

    await expect(firstConfirmation).resolves.toBe(false);
  });
});

describe('Sheet', () => {
  it('renders no content while hidden', () => {
    render(
      <Sheet isVisible={false} title="Score" onClose={jest.fn()}>
        <AppText>Details</AppText>
      </Sheet>,
    );

    expect(screen.queryByText('Details')).toBeNull();
  });

  it('consumes the Android back button to close', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(
      <Sheet isVisible title="Score" onClose={onClose}>
        <AppText>Details</AppText>
      </Sheet>,
    );
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isHandled = handleBackPress();

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps a text field controlled when its owner rejects a change', () => {
    render(
      <Sheet isVisible title="Type" onClose={jest.fn()}>
        <TextField label="Barcode" value="40" onChangeText={jest.fn()} />
      </Sheet>,
    );

    fireEvent.changeText(screen.getByLabelText('Barcode'), '40x');

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('40');
  });

  it('closes an option sheet before reporting the selection', () => {
    const events = [];
    const options = [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
    ];
    render(
      <OptionSheet
        isVisible
        title="Units"
        options={options}
        value="kg"
        onClose={() => events.push('close')}
        onSelect={(value) => events.push(value)}
      />,
    );

    fireEvent.press(screen.getByRole('radio', { name: 'Pounds', checked: false }));

    expect(events).toEqual(['close', 'lb']);
  });
});
