interface Entry {
  state: unknown;
  url: string;
}

/**
 * Frames share their tab's history, so Back in one phone would undo the other's last step. This
 * keeps the frame's entries in memory instead, and its current address across a reload.
 */
export function installOwnHistory(home: string, storageKey: string): void {
  const replaceAddress = history.replaceState.bind(history);
  const entries: Entry[] = [];
  let index = 0;

  history.replaceState = (state: unknown, _, url) => {
    replaceAddress(state, '', url);
    entries[index] = { state, url: location.href };
    sessionStorage.setItem(storageKey, location.href);
  };

  history.pushState = (state: unknown, _, url) => {
    entries.length = ++index;
    history.replaceState(state, '', url);
  };

  // Like the real one, it moves only after the caller has had the chance to listen.
  history.go = (steps = 0) => {
    setTimeout(() => {
      const entry = entries[index + steps];
      if (!entry) return;
      index += steps;
      history.replaceState(entry.state, '', entry.url);
      dispatchEvent(new PopStateEvent('popstate', { state: entry.state }));
    });
  };

  history.replaceState(
    null,
    '',
    location.pathname === home ? sessionStorage.getItem(storageKey) : null,
  );
}
