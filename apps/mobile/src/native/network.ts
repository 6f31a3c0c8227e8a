import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  // The socket already tells whether our server answers, and NetInfo's own probe would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
