/* eslint-disable @react-native/no-deep-imports -- These are the globals that a phone provides. */
import NativeFormData from 'react-native/Libraries/Network/FormData';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { fileService } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/App Data',
  exists: async () => true,
}));

Object.assign(global, {
  FormData: NativeFormData,
  XMLHttpRequest: NativeXMLHttpRequest,
  navigator: { product: 'ReactNative' },
});
// axios detects its platform when it loads, so it must load after the globals are assigned.
const { createTransport } = require('../../api/transport');

/** Uploads a photo and returns what reaches React Native's native networking module. */
async function captureUploadRequest() {
  const body = new FormData();
  body.append('file', await fileService.createUploadPart('photos/1.jpg', 'image/jpeg'));
  const sendRequest = createTransport('https://api.example.com', () => {});

  return new Promise(resolve => {
    jest
      .spyOn(RCTNetworking, 'sendRequest')
      .mockImplementation((_method, _name, _url, headers, data) => resolve({ headers, data }));
    sendRequest({ method: 'post', pathTemplate: '/media', body });
  });
}

test('passes the file descriptor to the native networking module', async () => {
  const { data } = await captureUploadRequest();

  expect(data.getParts()).toMatchObject([
    {
      fieldName: 'file',
      uri: 'file:///App%20Data/pramble/photos/1.jpg',
      name: '1.jpg',
      type: 'image/jpeg',
    },
  ]);
});

test('sets no content type that Android rejects for a multipart body', async () => {
  const { headers } = await captureUploadRequest();

  expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
});
