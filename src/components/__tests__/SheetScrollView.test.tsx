import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput } from 'react-native';

import { SheetScrollView } from '../overlays/SheetScrollView';

function resizeWithFocusedInput({ inputTop, inputHeight, viewportHeight }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 350, inputHeight),
  });
  render(<Text>Note</Text>, { wrapper: SheetScrollView });
  fireEvent(screen.getByText('Note'), 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
}

afterEach(() => jest.clearAllMocks());

it('scrolls to a focused input below the viewport', () => {
  resizeWithFocusedInput({ inputTop: 500, inputHeight: 100, viewportHeight: 400 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 232, animated: false });
});

it('does not scroll for a focused input inside the viewport', () => {
  resizeWithFocusedInput({ inputTop: 100, inputHeight: 100, viewportHeight: 400 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
