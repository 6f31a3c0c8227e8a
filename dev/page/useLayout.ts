import { space } from '@shopbell/design';
import { useWindowDimensions } from 'react-native';

import { useChoices } from './choices';

export const HEADER_HEIGHT = 64;

const GAP = space.lg;
const COLUMN_WIDTH = { min: 330, max: 400 };
const COLUMN_HEIGHT = { min: 560, max: 900 };

interface Layout {
  pageWidth: number;
  column: { flexBasis: number; maxWidth: number; height: number };
  /** Without it, the tools and the mailbox share the customer's column. */
  hasToolsColumn: boolean;
}

const widthOf = (columns: number, each: number): number => columns * (each + GAP) + GAP;

/** Equal columns, as tall as the window, that wrap when they no longer fit side by side. */
export function useLayout(): Layout {
  const window = useWindowDimensions();
  const phones = useChoices().hasSecondPhone ? 2 : 1;
  const hasToolsColumn = window.width >= widthOf(phones + 2, COLUMN_WIDTH.min);
  const room = window.height - HEADER_HEIGHT - GAP;
  return {
    pageWidth: widthOf(phones + (hasToolsColumn ? 2 : 1), COLUMN_WIDTH.max),
    column: {
      flexBasis: COLUMN_WIDTH.min,
      maxWidth: COLUMN_WIDTH.max,
      height: Math.min(Math.max(room, COLUMN_HEIGHT.min), COLUMN_HEIGHT.max),
    },
    hasToolsColumn,
  };
}
