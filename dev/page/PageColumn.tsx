import { Column, ToastProvider } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from './useLayout';

interface PageColumnProps {
  label: string;
  children: ReactNode;
}

/** Each column has its own toasts, so that they appear near what was clicked. */
export function PageColumn({ label, children }: PageColumnProps): ReactElement {
  return (
    <Column role="region" aria-label={label} gap="sm" style={[styles.column, useLayout().column]}>
      <ToastProvider>{children}</ToastProvider>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
