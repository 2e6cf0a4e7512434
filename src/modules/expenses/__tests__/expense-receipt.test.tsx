import { screen } from '@testing-library/react-native';
import { getMediaFilePath } from '../../../core/media-files';
import { DRIVER_ID } from '../../../../tests/builders/order.builders';
import { fillNewExpense, openExpense } from '../../../../tests/support/expense-steps';
import { fillField, pressButton } from '../../../../tests/support/render-app';
import {
  deleteOpenExpense,
  editOpenExpense,
  pickSpentAt,
  renderExpenseList,
  restartApp,
  setUpFakeClock,
  takeReceiptPhoto,
} from './driver-steps';

async function logTollWithReceipt() {
  await fillNewExpense('Toll', '150000');
  await takeReceiptPhoto();
  await pressButton('Save expense');
}

/** Returns a phone that shows a synced toll with a receipt. */
async function renderTollWithReceipt() {
  const phone = await renderExpenseList();
  await logTollWithReceipt();
  await openExpense('Toll');
  return phone;
}

setUpFakeClock();

describe('taking a receipt photo', () => {
  it('keeps the values of the form', async () => {
    await renderExpenseList();
    await fillNewExpense('Fuel', '1250000');
    await fillField('Note (optional)', '62 litres');
    await pickSpentAt('2027-01-08T05:30');

    await takeReceiptPhoto();

    expect(screen.getByRole('radio', { name: 'Fuel' })).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1250000');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('62 litres');
    expect(screen.getByText('Today, 8 Jan · 05:30')).toBeOnTheScreen();
  });

  it('uploads the receipt after its expense', async () => {
    const { server } = await renderExpenseList();

    await logTollWithReceipt();

    expect(server.requestLog.filter(route => route.startsWith('POST'))).toEqual([
      'POST /expenses',
      'POST /media',
    ]);
  });

  it('stores the position of the phone', async () => {
    const { device, getServerExpenses } = await renderExpenseList();
    device.setPosition({ lat: 10.75, lng: 106.75 });

    await logTollWithReceipt();

    expect(getServerExpenses()[0].receipt).toMatchObject({ lat: 10.75, lng: 106.75 });
  });

  it('saves the receipt without a position when location is denied', async () => {
    const { device, getServerExpenses } = await renderExpenseList();
    device.setPosition({ lat: 10.75, lng: 106.75 });
    device.setLocationAccess('denied');

    await logTollWithReceipt();

    expect(getServerExpenses()[0].receipt).toMatchObject({ lat: null, lng: null });
  });

  it('saves the expense without a receipt when the camera is denied', async () => {
    const { device, getServerExpenses } = await renderExpenseList();
    device.setCameraAccess('denied');
    await fillNewExpense('Toll', '150000');

    await pressButton('Take a photo of the receipt');
    await screen.findByText('Camera access is off');
    await pressButton('Close');
    await pressButton('Save expense');

    expect(getServerExpenses()).toMatchObject([{ amount: 150_000, receiptPhotoId: null }]);
  });

  it('lets the driver view the photo full screen before saving', async () => {
    await renderExpenseList();
    await fillNewExpense('Toll', '150000');
    await takeReceiptPhoto();

    await pressButton('View picture: Receipt');

    expect(screen.getByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  });

  it('leaves no file after a restart when the form is abandoned', async () => {
    const { device } = await renderExpenseList();
    await pressButton('Add expense');
    await takeReceiptPhoto();

    await pressButton('Close');
    await pressButton('Discard');
    await restartApp(device);

    expect(device.storage.files.size).toBe(0);
  });
});

describe('a saved receipt', () => {
  it('stays when the amount is edited', async () => {
    const { getServerExpenses } = await renderTollWithReceipt();
    const [{ receiptPhotoId }] = getServerExpenses();

    await editOpenExpense('180000');

    expect(getServerExpenses()).toMatchObject([
      { amount: 180_000, receipt: { id: receiptPhotoId } },
    ]);
  });

  it('is replaced by a retake, and only the new file survives a restart', async () => {
    const { device, getServerExpenses } = await renderTollWithReceipt();
    const firstReceiptId = getServerExpenses()[0].receipt?.id;

    await pressButton('Edit');
    await takeReceiptPhoto('Retake receipt');
    await pressButton('Save expense');
    await restartApp(device);

    const receiptId = String(getServerExpenses()[0].receipt?.id);
    expect(receiptId).not.toBe(firstReceiptId);
    expect([...device.storage.files.keys()]).toEqual([
      getMediaFilePath(DRIVER_ID, receiptId, 'jpeg'),
    ]);
  });

  it('can be removed, and leaves no file after a restart', async () => {
    const { device, getServerExpenses } = await renderTollWithReceipt();

    await pressButton('Edit');
    await pressButton('Remove receipt');
    await pressButton('Save expense');
    await restartApp(device);

    expect(getServerExpenses()).toMatchObject([{ receiptPhotoId: null, receipt: null }]);
    expect(device.storage.files.size).toBe(0);
  });

  it('leaves no file after a restart when its expense is deleted', async () => {
    const { device } = await renderTollWithReceipt();

    await deleteOpenExpense();
    await restartApp(device);

    expect(device.storage.files.size).toBe(0);
  });
});

describe('a receipt that the server refuses after accepting its expense', () => {
  it('is reported on the list', async () => {
    const { server } = await renderExpenseList();
    server.failRequests('invalid_media', { route: 'POST /media' });

    await logTollWithReceipt();

    expect(screen.getByText('The picture could not be read. Take it again')).toBeOnTheScreen();
  });

  it('can be retaken', async () => {
    const { server, getServerExpenses } = await renderExpenseList();
    server.failRequests('invalid_media', { route: 'POST /media' });
    await logTollWithReceipt();

    await openExpense('Toll');
    await pressButton('Edit');
    await takeReceiptPhoto('Retake receipt');
    await pressButton('Save expense');

    expect(getServerExpenses()[0].receipt).not.toBeNull();
  });
});
