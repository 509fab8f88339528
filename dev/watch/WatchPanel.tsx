import type { RefObject } from 'react';

interface WatchPanelProps {
  phoneFrameRef: RefObject<HTMLIFrameElement | null>;
  phoneOrigin: string;
}

export function WatchPanel(_props: WatchPanelProps) {
  return null;
}
