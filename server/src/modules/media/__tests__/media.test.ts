import { randomBytes, randomUUID } from 'node:crypto';
import { listMediaIds, type Expense } from '@kilopost/domain';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  cancelOrder,
  createExpenseWithReceipt,
  createStartedOrder,
  createTestUsers,
  deleteExpense,
  deletePhoto,
  DELIVERY,
  downloadMedia,
  fetchOrder,
  listMediaFiles,
  PICKUP,
  sendRawRequest,
  startTestServer,
  TEST_JPEG,
  TEST_PNG,
  updateExpense,
  uploadPhoto,
  uploadSignature,
} from '../../../__tests__/support';

const api = await startTestServer({ logLevel: 'silent' });
afterAll(api.stop);
const users = await createTestUsers(api);
const { dispatcher, driver } = users;

const TEN_MEGABYTES = 10 * 1024 * 1024;

let orderId: string;
let stopId: string;
let initialFiles: string[];

beforeEach(async () => {
  const { order } = await createStartedOrder(users, { legs: [{ stops: [DELIVERY, PICKUP] }] });
  orderId = order.id;
  stopId = order.legs[0].stops[0].id;
  initialFiles = await listMediaFiles(api.mediaDirectory);
});

async function listNewFiles(): Promise<string[]> {
  return (await listMediaFiles(api.mediaDirectory)).filter(file => !initialFiles.includes(file));
}

function createNoiseImage(width: number, height: number) {
  return sharp(randomBytes(width * height), { raw: { width, height, channels: 1 } });
}

function sendForm(parts: Record<string, string | Blob>): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of Object.entries(parts)) body.append(name, value);
  return sendRawRequest(driver, '/media', { method: 'POST', body });
}

function buildMetadata(): string {
  const takenAt = new Date().toISOString();
  const ids = { id: randomUUID(), actionId: randomUUID(), stopId };
  return JSON.stringify({ ...ids, kind: 'photo', category: 'seal', takenAt, deviceTime: takenAt });
}

describe('download', () => {
  it.each([
    ['image/jpeg', uploadPhoto, TEST_JPEG],
    ['image/png', uploadSignature, TEST_PNG],
  ])('returns the uploaded %s unchanged', async (contentType, uploadFile, file) => {
    const { remoteUrl } = await uploadFile(driver, file, { stopId });

    const response = await sendRawRequest(dispatcher, remoteUrl);

    expect(response.headers.get('content-type')).toBe(contentType);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(file);
  });

  it('may be cached by the phone only', async () => {
    const { remoteUrl } = await uploadPhoto(driver, TEST_JPEG, { stopId });

    const { headers } = await sendRawRequest(driver, remoteUrl);

    expect(headers.get('cache-control')).toContain('private, immutable');
  });

  it('answers 404 when the file is missing', async () => {
    const { remoteUrl } = await uploadPhoto(driver, TEST_JPEG, { stopId });
    const [originalFile] = await listNewFiles();

    await api.context.mediaStore.deleteImage(originalFile.replace('original-', ''));

    expect((await sendRawRequest(driver, remoteUrl)).status).toBe(404);
  });

  it('returns an upright thumbnail of a rotated photo', async () => {
    const jpeg = await createNoiseImage(800, 600)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { remoteUrl } = await uploadPhoto(driver, jpeg, { stopId });

    const thumbnail = await downloadMedia(dispatcher, `${remoteUrl}?size=thumbnail`);

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 240, height: 320 });
  });
});

describe('validation', async () => {
  const jpeg = await createNoiseImage(800, 600).jpeg().toBuffer();
  const png = await createNoiseImage(800, 600).png().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  it.each([
    ['an empty photo', uploadPhoto, Buffer.alloc(0)],
    ['an SVG photo', uploadPhoto, svg],
    ['a PNG photo', uploadPhoto, png],
    ['a photo cut in its header', uploadPhoto, jpeg.subarray(0, 20)],
    ['a photo without its last 500 bytes', uploadPhoto, jpeg.subarray(0, -500)],
    ['a JPEG signature', uploadSignature, jpeg],
    ['a truncated signature', uploadSignature, png.subarray(0, png.length / 2)],
  ])('refuses %s', async (_name, uploadFile, file) => {
    const request = uploadFile(driver, file, { stopId });

    await expect(request).rejects.toMatchObject({ status: 400, code: 'invalid_media' });
  });

  it('accepts a file of 10 MB', async () => {
    const { order } = await uploadPhoto(driver, Buffer.concat([jpeg], TEN_MEGABYTES), { stopId });

    expect(listMediaIds(order)).toHaveLength(1);
  });

  it('refuses a file of 10 MB and 1 byte', async () => {
    const request = uploadPhoto(driver, Buffer.concat([jpeg], TEN_MEGABYTES + 1), { stopId });

    await expect(request).rejects.toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it('refuses more than 50 megapixels', async () => {
    const create = { width: 10_000, height: 5001, channels: 3, background: 'white' } as const;
    const largePng = await sharp({ create }).png({ compressionLevel: 1 }).toBuffer();

    const request = uploadSignature(driver, largePng, { stopId });

    await expect(request).rejects.toMatchObject({ status: 400, code: 'limit_exceeded' });
  });

  it('names an invalid metadata field', async () => {
    const request = uploadPhoto(driver, jpeg, { stopId, caption: 'x'.repeat(501) });

    await expect(request).rejects.toMatchObject({ fieldErrors: [{ path: 'metadata.caption' }] });
  });

  it.each([
    ['file', () => ({ metadata: buildMetadata() })],
    ['metadata', () => ({ metadata: '{"kind":', file: new Blob([TEST_JPEG]) })],
  ])('names an unusable %s part', async (path, buildParts) => {
    const response = await sendForm(buildParts());

    expect(await response.json()).toMatchObject({ fieldErrors: [{ path }] });
  });
});

describe('the media directory', () => {
  it("ignores the client's file name", async () => {
    await sendForm({ metadata: buildMetadata(), file: new File([TEST_JPEG], '../cargo.jpg') });

    expect(await listNewFiles()).toEqual([
      expect.stringMatching(/^original-[\da-f]{64}\.jpeg$/),
      expect.stringMatching(/^thumbnail-[\da-f]{64}\.jpeg$/),
    ]);
  });

  it('keeps no file of a refused upload', async () => {
    await cancelOrder(dispatcher, orderId);

    await expect(uploadPhoto(driver, TEST_JPEG, { stopId })).rejects.toMatchObject({ status: 409 });

    expect(await listNewFiles()).toEqual([]);
  });

  it("keeps a photo when another order's upload reuses its id", async () => {
    const id = randomUUID();
    const { remoteUrl } = await uploadPhoto(driver, TEST_JPEG, { id, stopId });
    const { pickup } = await createStartedOrder(users);
    const otherJpeg = await createNoiseImage(8, 8).jpeg().toBuffer();

    const request = uploadPhoto(driver, otherJpeg, { id, stopId: pickup.id });

    await expect(request).rejects.toMatchObject({ code: 'id_conflict' });
    expect(await downloadMedia(driver, remoteUrl)).toEqual(TEST_JPEG);
    expect(await listNewFiles()).toHaveLength(2);
  });

  it('keeps no file of a deleted photo', async () => {
    const id = randomUUID();
    await uploadPhoto(driver, TEST_JPEG, { id, stopId });

    await deletePhoto(driver, id);

    expect(await listNewFiles()).toEqual([]);
  });

  it('keeps one original and one thumbnail of a replaced signature', async () => {
    await uploadSignature(driver, TEST_PNG, { stopId });

    const { remoteUrl } = await uploadSignature(driver, TEST_PNG, { stopId });

    expect(await listNewFiles()).toHaveLength(2);
    expect(await downloadMedia(driver, remoteUrl)).toEqual(TEST_PNG);
  });

  it.each<[string, (expense: Expense) => Promise<unknown>]>([
    ['is replaced', expense => updateExpense(driver, expense, { receiptPhotoId: randomUUID() })],
    ['is removed', expense => updateExpense(driver, expense, { receiptPhotoId: null })],
    ['loses its expense', expense => deleteExpense(driver, expense.id)],
  ])('keeps no file of a receipt that %s', async (_name, changeExpense) => {
    await changeExpense(await createExpenseWithReceipt(users));

    expect(await listNewFiles()).toEqual([]);
  });

  it('when full causes a 503 and no record', async () => {
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(api.context.mediaStore, 'saveImage').mockRejectedValueOnce(error);

    await expect(uploadPhoto(driver, TEST_JPEG, { stopId })).rejects.toMatchObject({ status: 503 });

    expect(listMediaIds(await fetchOrder(driver, orderId))).toEqual([]);
  });
});
