import { getEdgeWarning, type Pane } from '@glazeday/domain/pane';

export function getPaneWarning(pane: Pane) {
  return getEdgeWarning(pane.widthMm) ?? getEdgeWarning(pane.heightMm);
}

/** Omits thousands separators, which could be read as decimal marks. */
export function formatPaneSize(pane: Pane): string {
  return `${pane.widthMm} × ${pane.heightMm} mm`;
}
