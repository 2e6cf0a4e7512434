import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { SignaturePadHandle } from '../../core/services/views';
import { NativeSignaturePad } from '../signature-pad.adapter';

jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');

function renderSignedPad() {
  const ref = createRef<SignaturePadHandle>();
  const onDrawingChange = jest.fn();
  const canvas = { readSignature: jest.fn(), clearSignature: jest.fn() };
  render(<NativeSignaturePad ref={ref} onDrawingChange={onDrawingChange} />, {
    createNodeMock: () => canvas,
  });
  fireEvent(screen.root, 'begin');
  return { ref, onDrawingChange, canvas };
}

beforeEach(() => jest.useFakeTimers());

it('asks the library to trim the image to its strokes', () => {
  renderSignedPad();

  expect(screen.root).toHaveProp('trimWhitespace', true);
});

it.each([
  ['data:image/png;base64,iVBORw==', 'iVBORw=='],
  // A canvas that was trimmed to no pixels.
  ['data:,', null],
])('resolves the answer %s as %s', async (dataUrl, expectedResult) => {
  const { ref, canvas } = renderSignedPad();
  canvas.readSignature.mockImplementation(() => screen.root.props.onOK(dataUrl));

  await expect(ref.current?.readSignature()).resolves.toBe(expectedResult);
});

it('resolves null when the page reports an empty canvas', async () => {
  const { ref } = renderSignedPad();

  const result = ref.current?.readSignature();
  fireEvent(screen.root, 'empty');

  await expect(result).resolves.toBeNull();
});

it('resolves both of two concurrent reads', async () => {
  const { ref } = renderSignedPad();

  const results = Promise.all([ref.current?.readSignature(), ref.current?.readSignature()]);
  screen.root.props.onOK('data:image/png;base64,iVBORw==');

  await expect(results).resolves.toEqual(['iVBORw==', 'iVBORw==']);
});

it('rejects when the page does not answer within 5 s', async () => {
  const { ref } = renderSignedPad();

  const result = ref.current?.readSignature();
  jest.advanceTimersByTime(5000);

  await expect(result).rejects.toThrow('readSignature timed out after 5000 ms');
});

it('resolves null after a reload has erased the drawing', async () => {
  const { ref } = renderSignedPad();

  fireEvent(screen.root, 'loadEnd');

  await expect(ref.current?.readSignature()).resolves.toBeNull();
});

it.each(['clear', 'loadEnd'])('reports a stroke and then an empty pad after %s', eventName => {
  const { onDrawingChange } = renderSignedPad();

  fireEvent(screen.root, eventName);

  expect(onDrawingChange.mock.calls.flat()).toEqual([true, false]);
});

it('clears the canvas', () => {
  const { ref, canvas } = renderSignedPad();

  ref.current?.clearSignature();

  expect(canvas.clearSignature).toHaveBeenCalled();
});
