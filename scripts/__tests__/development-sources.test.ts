import { expect, it } from 'vitest';
import { findDevelopmentSources } from '../development-sources';

it.each([
  'dev/seed/accounts.ts',
  'server/src/main.ts',
  'tests/builders/order.builders.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/some-library/node_modules/react-dom/index.js',
])('reports %s', relativePath => {
  expect(findDevelopmentSources([`/app/${relativePath}`], '/app')).toEqual([relativePath]);
});

it.each(['src/core/device-services.context.ts', 'node_modules/some-library/dev/index.js'])(
  'accepts %s',
  relativePath => {
    expect(findDevelopmentSources([`/app/${relativePath}`], '/app')).toEqual([]);
  },
);

it('accepts a project that is checked out under a directory named dev', () => {
  expect(findDevelopmentSources(['/home/dev/app/App.tsx'], '/home/dev/app')).toEqual([]);
});
