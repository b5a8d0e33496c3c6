import type { ReactNode } from 'react';
import { Screen } from '../Screen';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose(): void;
  /** Fills the page, and scrolls by itself. */
  children: ReactNode;
}

/** Covers the whole screen for one long choice. Open for as long as it is mounted. */
export function FullPage({ title, onClose, children }: Props) {
  return (
    <Overlay onClose={onClose}>
      <Screen title={title} onBack={onClose} scroll={false}>
        {children}
      </Screen>
    </Overlay>
  );
}
