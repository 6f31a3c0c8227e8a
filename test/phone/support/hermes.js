const missing = [
  [Intl, 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat'],
  [Intl, 'Segmenter supportedValuesOf'],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [Set.prototype, 'difference intersection isSubsetOf isSupersetOf union'],
  [String.prototype, 'isWellFormed toWellFormed'],
  [globalThis, 'BroadcastChannel crypto FinalizationRegistry Iterator ReadableStream'],
  [globalThis, 'localStorage structuredClone TextDecoder WebAssembly'],
];

/** Takes away what Node has and Hermes may lack, and puts in React Native's partial web APIs. */
export function narrowToHermes() {
  for (const [owner, names] of missing) {
    for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
  }

  const { URL, URLSearchParams } = require('react-native/Libraries/Blob/URL');
  const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
  const FormData = require('react-native/Libraries/Network/FormData').default;
  const navigator = { product: 'ReactNative' };
  const provided = { AbortController, AbortSignal, FormData, navigator, URL, URLSearchParams };
  for (const [name, value] of Object.entries(provided)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
}
