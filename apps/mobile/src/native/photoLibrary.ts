import { launchImageLibrary, type Asset } from 'react-native-image-picker';

export async function chooseFromLibrary(): Promise<Asset | undefined> {
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    // These make a phone hand over a JPEG of modest size, since the server cannot read HEIC.
    assetRepresentationMode: 'compatible',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.9,
  });
  if (errorCode) throw new Error('The photo library could not be opened.');
  return assets?.[0];
}
