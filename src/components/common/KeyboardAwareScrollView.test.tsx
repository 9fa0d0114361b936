import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { TextField } from './forms/TextField';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const FIELD_HEIGHT = 50;

const emitKeyboardEvent = name => act(() => DeviceEventEmitter.emit(name, { endCoordinates: {} }));

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

/** Returns the scroll view's scrollTo mock. */
function renderWithFocusedField(fieldTop) {
  const measureLayout = (_content, onMeasured) => onMeasured(0, fieldTop, 300, FIELD_HEIGHT);
  const ref = createRef();
  render(
    <KeyboardAwareScrollView ref={ref} testID="form">
      <TextField label="Note" value="" />
    </KeyboardAwareScrollView>,
  );
  resizeViewport(300);
  fireEvent(screen.getByLabelText('Note'), 'focus', { currentTarget: { measureLayout } });
  return ref.current.scrollTo.mockClear();
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('scrolls down to a field that the keyboard covers', () => {
  const scrollTo = renderWithFocusedField(500);
  emitKeyboardEvent('keyboardDidShow');
  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it('scrolls up to a focused field above the viewport', () => {
  const scrollTo = renderWithFocusedField(100);
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 400 } } });
  emitKeyboardEvent('keyboardDidShow');
  expect(scrollTo).toHaveBeenCalledWith({ y: 68 });
});

it('does not scroll to a field that is in view', () => {
  const scrollTo = renderWithFocusedField(100);
  emitKeyboardEvent('keyboardDidShow');
  expect(scrollTo).not.toHaveBeenCalled();
});

it('ignores a keyboard that opens for another field, such as one in a sheet', () => {
  const scrollTo = renderWithFocusedField(500);
  fireEvent(screen.getByLabelText('Note'), 'blur');
  emitKeyboardEvent('keyboardDidShow');
  expect(scrollTo).not.toHaveBeenCalled();
});

it('follows the field when the viewport shrinks after the keyboard has opened', () => {
  const scrollTo = renderWithFocusedField(200);
  emitKeyboardEvent('keyboardDidShow');
  resizeViewport(200);
  expect(scrollTo).toHaveBeenCalledWith({ y: 82 });
});
