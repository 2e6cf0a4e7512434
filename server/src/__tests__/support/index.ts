export * from '../../../../dev/api-client';
export * from '../../../../tests/support/api-accounts';
export * from '../../../../tests/support/api-images';
export * from '../../../../tests/support/api-orders';
export * from '../../../../tests/support/test-server';
export * from './expenses';
export * from './media-files';
