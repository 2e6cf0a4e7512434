import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SIGNATURE_PNG_BASE64 } from '../../../../dev/fakes/fake-images';
import { buildDeliveryStop, buildSignature } from '../../../../tests/builders/order.builders';
import { fillField, pressButton } from '../../../../tests/support/render-app';
import { drawSignature, renderCurrentStop } from '../../../../tests/support/trip-steps';
import { createI18n } from '../../../shared/i18n/language';
import { createSignatureFormSchema } from '../screens/signature/signature-form';

async function openSignatureForm(stop = buildDeliveryStop()) {
  const phone = await renderCurrentStop(stop);
  await pressButton('Signature');
  return phone;
}

async function fillSignatureForm({ recipientName = 'Trần Thị B', quantity = '' } = {}) {
  await fillField('Recipient name', recipientName);
  await fillField('Delivered quantity', quantity);
  await drawSignature();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('stores the drawing as a PNG file', async () => {
    const { device } = await openSignatureForm();
    await fillSignatureForm();

    await pressButton('Save signature');

    await screen.findByText('Signature saved');
    expect([...device.storage.files]).toEqual([
      [expect.stringMatching(/\.png$/), SIGNATURE_PNG_BASE64],
    ]);
  });

  it('shows the recipient and the quantity on the stop', async () => {
    await openSignatureForm();
    await fillSignatureForm({ recipientName: ' Trần Thị B ', quantity: '22' });

    await pressButton('Save signature');

    expect(await screen.findByText('Trần Thị B · quantity 22')).toBeOnTheScreen();
  });

  it('sends one signature for a double tap', async () => {
    const { server, getServerStop } = await openSignatureForm();
    await fillSignatureForm();
    const saveButton = screen.getByRole('button', { name: 'Save signature' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await waitFor(() => expect(getServerStop().signature).not.toBeNull());
    expect(server.requestLog.filter(route => route === 'POST /media')).toHaveLength(1);
  });

  it('reports a missing name and a missing drawing together', async () => {
    await openSignatureForm();

    await pressButton('Save signature');

    expect(await screen.findByText("Enter the recipient's name")).toBeOnTheScreen();
    expect(screen.getByText('Ask the recipient to sign here')).toBeOnTheScreen();
  });

  it('shows no success when the storage write fails', async () => {
    const { device } = await openSignatureForm();
    await fillSignatureForm();
    device.storage.setWritesFailing(true);

    await pressButton('Save signature');

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Signature saved')).not.toBeOnTheScreen();
  });

  it('needs nothing entered again after a failed storage write', async () => {
    const { device } = await openSignatureForm();
    await fillSignatureForm({ recipientName: 'Trần Thị B', quantity: '22' });
    device.storage.setWritesFailing(true);
    await pressButton('Save signature');
    await screen.findByText(/^Couldn't save on this phone/);
    device.storage.setWritesFailing(false);

    await pressButton('Save signature');

    expect(await screen.findByText('Trần Thị B · quantity 22')).toBeOnTheScreen();
  });

  it('replaces an earlier signature, keeping its name and its quantity of 1.234', async () => {
    const signature = buildSignature({ recipientName: 'Lê Văn C', quantity: 1.234 });
    const { getServerStop } = await openSignatureForm(buildDeliveryStop({ signature }));

    await drawSignature();
    await pressButton('Save signature');

    await waitFor(() => expect(getServerStop().signature.id).not.toBe(signature.id));
    expect(getServerStop().signature).toMatchObject({ recipientName: 'Lê Văn C', quantity: 1.234 });
  });
});

describe('the pad', () => {
  it('refuses a single tap', async () => {
    const { device } = await openSignatureForm();
    await fillField('Recipient name', 'Trần Thị B');

    fireEvent.press(screen.getByTestId('signature-pad-dot'));
    await pressButton('Save signature');

    expect(await screen.findByText('Ask the recipient to sign here')).toBeOnTheScreen();
    expect(device.storage.files.size).toBe(0);
  });

  it('stays open, saving nothing, when the finger is lifted between strokes', async () => {
    const { device } = await openSignatureForm();
    await fillSignatureForm();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByTestId('signature-pad')).toBeOnTheScreen();
    expect(device.storage.files.size).toBe(0);
  });

  it('is empty after Clear', async () => {
    await openSignatureForm();
    await fillSignatureForm();

    await pressButton('Clear');
    await pressButton('Save signature');

    expect(await screen.findByText('Ask the recipient to sign here')).toBeOnTheScreen();
  });

  it('is outside every scroll view, so a downward stroke cannot move the screen', async () => {
    await openSignatureForm();
    await screen.findByTestId('signature-pad');

    const scrollablePads = screen
      .UNSAFE_getAllByType(ScrollView)
      .flatMap(scrollView => within(scrollView).queryAllByTestId('signature-pad'));

    expect(scrollablePads).toHaveLength(0);
  });

  it('is not discarded without a question', async () => {
    await openSignatureForm();
    await drawSignature();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the quantity', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['18,5', 18.5],
  ])('"%s" is sent as %p', async (quantity, expectedQuantity) => {
    const { getServerStop } = await openSignatureForm();
    await fillSignatureForm({ quantity });

    await pressButton('Save signature');

    await waitFor(() =>
      expect(getServerStop().signature).toMatchObject({ quantity: expectedQuantity }),
    );
  });

  it.each([
    ['1,200', 'This reads two ways. Type 1200 or 1.2'],
    ['22 pallets', 'Type only the number, such as 22 or 18.5'],
    ['1000000001', 'Enter 1,000,000,000 or less'],
  ])('"%s" is refused with "%s"', async (quantity, expectedMessage) => {
    await openSignatureForm();
    await fillSignatureForm({ quantity });

    await pressButton('Save signature');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is spelled with a decimal comma in the Vietnamese message', () => {
    const schema = createSignatureFormSchema(createI18n('vi').t);

    const { error } = schema.safeParse({ recipientName: 'Trần Thị B', quantity: '1.200' });

    expect(error.issues).toMatchObject([{ message: 'Số này dễ nhầm. Hãy nhập 1200 hoặc 1,2' }]);
  });
});
