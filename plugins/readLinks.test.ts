import { readLinks } from './readLinks';

test('only the links whose variables have a value are configured', () => {
  const environment = { XINGYUAN_PRIVACY_URL: 'https://example.com/privacy', XINGYUAN_TIP_URL: '' };

  expect(readLinks(environment)).toEqual({ privacy: 'https://example.com/privacy' });
});

test.each(['example.com', 'http://example.com', 'https://'])('the URL "%s" is rejected', (url) => {
  expect(() => readLinks({ XINGYUAN_STORE_URL: url })).toThrow(
    'XINGYUAN_STORE_URL must be an https URL',
  );
});
