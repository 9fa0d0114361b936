import { NativeModules } from 'react-native';
import { resolveApiUrl } from './apiUrl';

test('uses the configured address without its trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each(['10.0.2.2', '192.168.1.20'])('defaults to port 3000 on the Metro host %s', host => {
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: `http://${host}:8081/index.bundle?platform=android`,
  });

  expect(resolveApiUrl(undefined)).toBe(`http://${host}:3000`);
});
