interface NetworkSwitch {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  watch(onChange: (isOnline: boolean) => void): void;
}

/** Airplane mode for this frame alone. The app closes its socket by itself when it is told. */
export function installNetworkSwitch(storageKey: string): NetworkSwitch {
  const isOnline = (): boolean => sessionStorage.getItem(storageKey) !== 'false';
  let tell: ((isOnline: boolean) => void) | undefined;

  const realFetch = window.fetch.bind(window);
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
    isOnline() ? realFetch(input, init) : Promise.reject(new TypeError('This phone is offline.'));

  return {
    isOnline,
    setOnline(isWanted) {
      sessionStorage.setItem(storageKey, String(isWanted));
      tell?.(isWanted);
    },
    watch(onChange) {
      tell = onChange;
      onChange(isOnline());
    },
  };
}
