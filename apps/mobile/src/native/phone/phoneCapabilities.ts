import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform, Share } from 'react-native';

import type { Capabilities } from '../capabilities';
import { watchNetwork } from '../network';
import { chooseFromLibrary } from '../photoLibrary';
import { createAndroidDuty } from './androidDuty';
import { createPhoneTray } from './phoneTray';

async function pickPhoto(): Promise<Blob | undefined> {
  const photo = await chooseFromLibrary();
  if (!photo) return undefined;
  // React Native's FormData takes a file's address where a browser's takes a Blob.
  const { uri, type = 'image/jpeg', fileName: name = 'photo.jpg' } = photo;
  return { uri, type, name } as unknown as Blob;
}

export function phoneCapabilities(): Capabilities {
  const isAndroid = Platform.OS === 'android';
  const storage = createAsyncStorage('shopbell');
  return {
    platform: isAndroid ? 'android' : 'ios',
    storage,
    watchNetwork,
    pickPhoto,
    passOn: { verb: 'Share', text: (message) => Share.share({ message }) },
    tray: createPhoneTray(storage),
    duty: isAndroid ? createAndroidDuty() : undefined,
    needsHomeScreen: !isAndroid,
  };
}
