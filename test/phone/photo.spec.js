import { signedIn } from './support/shift';

const PHOTO_URL = 'https://shopbell.example.com/uploads/loaf';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: async () => ({
    assets: [{ uri: 'file:///cache/loaf.jpg', type: 'image/jpeg', fileName: 'loaf.jpg' }],
  }),
}));

test("a photo from the library is uploaded as a file part of React Native's FormData", async () => {
  let parts;
  globalThis.XMLHttpRequest = class {
    status = 201;
    responseText = JSON.stringify({ photoUrl: PHOTO_URL });
    upload = {};
    open() {}
    setRequestHeader() {}
    send(form) {
      parts = form.getParts();
      this.onload();
    }
  };

  const { phone } = await signedIn();
  await phone.press('Catalog', 'tab');
  await phone.press('New product');
  await phone.press('Add a photo');
  expect(parts).toMatchObject([
    { fieldName: 'file', name: 'loaf.jpg', type: 'image/jpeg', uri: 'file:///cache/loaf.jpg' },
  ]);
  expect(phone.screen.getByLabelText('The chosen photo').props.source).toEqual({ uri: PHOTO_URL });
});
