import { expect, test } from 'vitest';
import { createDevConfig } from '../dev/devConfig.ts';

test('a variable that is set to nothing has its default', () => {
  expect(createDevConfig({ PORT: '', HOST: '', TERMS_URL: '' })).toMatchObject({
    port: 4000,
    host: '0.0.0.0',
    termsUrl: null,
  });
});

test('each invalid variable is named', () => {
  expect(() => createDevConfig({ WEB_URL: 'app.example.com', PORT: 'http' })).toThrow(
    /WEB_URL.*PORT/s,
  );
});
