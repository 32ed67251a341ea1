import type { Ref } from 'react';

export interface WebPageHandle {
  postMessage(message: string): void;
}

export interface WebPageProps {
  ref: Ref<WebPageHandle>;
  html: string;
  onMessage: (message: string) => void;
  /** The system killed the page's process; only a remount recovers. */
  onProcessTerminated: () => void;
}
