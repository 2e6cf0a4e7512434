import { randomUUID } from 'node:crypto';
import { listStops, type Order, type Stop } from '@kilopost/domain';
import sharp from 'sharp';
import {
  approveExpense,
  completeStop,
  createCheckIn,
  createExpense,
  rejectExpense,
  startLeg,
  uploadPhoto,
  uploadSignature,
} from '../api-client';
import { createCargoSvg, createReceiptSvg, createSignatureSvg } from '../sample-pictures';
import type { SeedContext } from './seed-context';
import type { SeedExpense, SeedOrder } from './seed-orders';

/** About 45 m and 800 m. */
const IN_RANGE_LATITUDE_OFFSET = 0.0004;
const OUT_OF_RANGE_LATITUDE_OFFSET = 0.0072;

const PHOTOS_BY_STOP_TYPE = {
  pickup: [
    { subject: 'container', category: 'cargo', caption: null },
    { subject: 'seal', category: 'seal', caption: 'Niêm phong còn nguyên' },
  ],
  delivery: [
    { subject: 'seal', category: 'seal', caption: null },
    { subject: 'pallets', category: 'cargo', caption: 'Đã dỡ đủ hàng' },
  ],
} as const;

/** Renders at half of the SVG's size, which takes a quarter of the time. */
function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg), { density: 36 }).jpeg().toBuffer();
}

/** The pictures of one order share a seed, so they show the same container and seal. */
function getPictureSeed(order: Order): number {
  return Number(order.code.slice(-4));
}

async function uploadEvidence(
  { clock, driver }: SeedContext,
  stop: Stop,
  { pictureSeed, quantity }: { pictureSeed: number; quantity?: number },
): Promise<void> {
  const { id: stopId, lat, lng } = stop;
  for (const { subject, ...fields } of PHOTOS_BY_STOP_TYPE[stop.type]) {
    const jpeg = await renderJpeg(createCargoSvg(subject, pictureSeed));
    const takenAt = clock.advanceMinutes(6);
    await uploadPhoto(driver, jpeg, { ...fields, stopId, lat, lng, takenAt });
  }
  if (!stop.signatureRequired) return;

  const svg = Buffer.from(createSignatureSvg(pictureSeed));
  await uploadSignature(driver, await sharp(svg).png().toBuffer(), {
    stopId,
    recipientName: 'Đặng Thu Hà',
    quantity,
    signedAt: clock.advanceMinutes(14),
  });
}

export async function seedTrip(
  context: SeedContext,
  order: Order,
  { completedStopCount = 0, deliveredQuantity: quantity, outOfRangeNote }: SeedOrder,
): Promise<void> {
  const { clock, driver } = context;
  for (const [index, stop] of listStops(order).slice(0, completedStopCount).entries()) {
    if (stop.seq === 1) await startLeg(driver, stop.legId, { deviceTime: clock.advanceMinutes(9) });

    const note = index === 0 ? outOfRangeNote : undefined;
    await createCheckIn(driver, stop, {
      lat: stop.lat + (note ? OUT_OF_RANGE_LATITUDE_OFFSET : IN_RANGE_LATITUDE_OFFSET),
      note,
      deviceTime: clock.advanceMinutes(stop.seq === 1 ? 38 : 95),
    });
    await uploadEvidence(context, stop, { pictureSeed: getPictureSeed(order), quantity });
    await completeStop(driver, stop.id, { deviceTime: clock.advanceMinutes(4) });
  }
}

export async function seedExpense(
  { clock, driver, dispatcher }: SeedContext,
  order: Order,
  { type, amount, note, status, hasReceipt, reviewNote = '' }: SeedExpense,
): Promise<void> {
  const expense = { id: randomUUID(), type, amount, note, spentAt: clock.advanceMinutes(23) };
  const receiptPhotoId = hasReceipt ? randomUUID() : null;
  await createExpense(driver, order.id, { ...expense, receiptPhotoId });
  if (receiptPhotoId) {
    const jpeg = await renderJpeg(createReceiptSvg(clock.getCurrentTime().getMinutes(), expense));
    const fields = { id: receiptPhotoId, expenseId: expense.id, takenAt: expense.spentAt };
    await uploadPhoto(driver, jpeg, fields);
  }

  clock.advanceMinutes(8);
  const firstVersion = { id: expense.id, version: 1 };
  if (status === 'approved') await approveExpense(dispatcher, firstVersion);
  if (status === 'rejected') await rejectExpense(dispatcher, firstVersion, reviewNote);
}
