import createConfig from '../../app.config';

function createReleaseConfig(apiUrl) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', API_URL: apiUrl });
  return createConfig({ config: {} });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])('refuses a release with API_URL %j', (apiUrl) => {
  expect(() => createReleaseConfig(apiUrl)).toThrow('API_URL must be an https:// URL');
});

it('passes an HTTPS address to the app', () => {
  expect(createReleaseConfig('https://api.example.com').extra).toEqual({ apiUrl: 'https://api.example.com' });
});
