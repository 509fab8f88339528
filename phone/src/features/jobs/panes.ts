import { getEdgeWarning, type Pane } from '@glazeday/domain/pane';

const NO_BREAK_SPACE = '\u00A0';

export function getPaneWarning(pane: Pane) {
  return getEdgeWarning(pane.widthMm) ?? getEdgeWarning(pane.heightMm);
}

/** Omits thousands separators, which could be read as decimal marks. */
export function formatPaneSize(pane: Pane): string {
  return [pane.widthMm, '×', pane.heightMm, 'mm'].join(NO_BREAK_SPACE);
}
