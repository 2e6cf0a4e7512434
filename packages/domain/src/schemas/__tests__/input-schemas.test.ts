import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildAction } from '../../../../../tests/builders/action.builders';
import { newPasswordSchema, resetPasswordInputSchema, usernameSchema } from '../auth';
import { stopInputSchema } from '../dispatcher-action';
import {
  createExpenseInputSchema,
  mediaMetadataSchema,
  rejectOrderInputSchema,
  toMediaMetadata,
} from '../driver-action';
import { createOptionalTextSchema, dateSchema, timestampInputSchema } from '../primitives';

const ID = randomUUID();

describe('primitives', () => {
  it('converts a timestamp with an offset to UTC', () => {
    expect(timestampInputSchema.parse('2027-01-08T05:30:00+07:00')).toBe(
      '2027-01-07T22:30:00.000Z',
    );
  });

  it.each(['2027-01-08T05:30:00', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z'])(
    'refuses the timestamp %s',
    timestamp => {
      expect(timestampInputSchema.safeParse(timestamp).success).toBe(false);
    },
  );

  it.each(['2027-02-29', '08/01/2027', '0027-01-08'])('refuses the date %s', date => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  });

  it.each([undefined, null, '', ' \n'])('reads the optional text %j as null', text => {
    expect(createOptionalTextSchema(10).parse(text)).toBeNull();
  });
});

describe('driver input', () => {
  it.each([
    [0, false],
    [1, true],
    [100_000_000, true],
    [100_000_001, false],
    [150.5, false],
  ])('the expense amount %d is valid: %s', (amount, isValid) => {
    const input = buildAction('createExpense', { orderId: ID, amount });

    expect(createExpenseInputSchema.safeParse(input).success).toBe(isValid);
  });

  it('refuses a rejection reason of whitespace', () => {
    const result = rejectOrderInputSchema.safeParse(buildAction('rejectOrder', { reason: '  ' }));

    expect(result.error?.issues).toMatchObject([{ path: ['reason'] }]);
  });

  it.each([
    ['no parent', {}, 'stopId'],
    ['two parents', { stopId: ID, expenseId: ID }, 'stopId'],
    ['lat but no lng', { stopId: ID, lat: 10 }, 'lat'],
  ])('refuses a photo with %s', (_name, fields, path) => {
    const result = mediaMetadataSchema.safeParse(toMediaMetadata(buildAction('addPhoto', fields)));

    expect(result.error?.issues).toMatchObject([{ path: [path] }]);
  });
});

describe('stop input', () => {
  const delivery = { id: ID, type: 'delivery', name: 'Kho', address: 'Dĩ An', lat: 10, lng: 106 };

  it('defaults to 200 m, one photo and a signature on a delivery', () => {
    const stop = stopInputSchema.parse(delivery);

    expect(stop).toMatchObject({ radiusM: 200, minPhotos: 1, signatureRequired: true });
  });

  it('never requires a signature on a pickup', () => {
    const stop = stopInputSchema.parse({ ...delivery, type: 'pickup', signatureRequired: true });

    expect(stop.signatureRequired).toBe(false);
  });

  it.each([
    [{ radiusM: 49 }, false],
    [{ radiusM: 50 }, true],
    [{ radiusM: 1000 }, true],
    [{ radiusM: 1001 }, false],
    [{ minPhotos: -1 }, false],
    [{ minPhotos: 0 }, true],
    [{ minPhotos: 10 }, true],
    [{ minPhotos: 11 }, false],
  ])('%j is valid: %s', (fields, isValid) => {
    expect(stopInputSchema.safeParse({ ...delivery, ...fields }).success).toBe(isValid);
  });
});

describe('account input', () => {
  it('ignores case and surrounding spaces in a username', () => {
    expect(usernameSchema.parse(' Hung.Nguyen ')).toBe('hung.nguyen');
  });

  it.each([
    [7, false],
    [8, true],
    [128, true],
    [129, false],
  ])('a new password of %d characters is valid: %s', (length, isValid) => {
    expect(newPasswordSchema.safeParse('p'.repeat(length)).success).toBe(isValid);
  });

  it('composes the letters of a password and keeps its spaces', () => {
    expect(newPasswordSchema.parse(' mật khẩu '.normalize('NFD'))).toBe(' mật khẩu ');
  });

  it('accepts a reset code typed in groups', () => {
    const input = { username: 'hung', code: '012 345', newPassword: 'new-password' };

    expect(resetPasswordInputSchema.parse(input).code).toBe('012345');
  });
});
