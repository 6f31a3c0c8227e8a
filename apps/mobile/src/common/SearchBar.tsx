import { limits } from '@shopbell/contracts';
import { Line, SearchField, space } from '@shopbell/design';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface SearchBarProps {
  label: string;
  /** What the list is showing. */
  search: string | undefined;
  onSearch(search: string | undefined): void;
  children?: ReactNode;
}

const TYPING_PAUSE_MS = 250;

export function SearchBar({ label, search, onSearch, children }: SearchBarProps): ReactElement {
  const [text, setText] = useState(search ?? '');
  const [shownSearch, setShownSearch] = useState(search);
  if (search !== shownSearch) {
    setShownSearch(search);
    if (search === undefined) setText('');
  }

  const typed = text.trim() || undefined;
  const commit = useEffectEvent(() => typed !== search && onSearch(typed));
  useEffect(() => {
    const timer = setTimeout(() => commit(), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Line style={styles.bar}>
      <SearchField label={label} value={text} maxLength={limits.search} onChangeText={setText} />
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
