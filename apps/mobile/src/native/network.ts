import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  // The socket already tells whether our server answers, and NetInfo's own probe would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let wasOnWifi = false;
  NetInfo.addEventListener(({ isConnected, type }) => {
    // Walking out of Wi-Fi kills the socket without a word, so it counts as a moment offline.
    if (wasOnWifi && type !== 'wifi') onChange(false);
    wasOnWifi = type === 'wifi';
    onChange(isConnected !== false);
  });
}
