import type { Coordinates } from '@freguesia/core/distance';
import type { ReactNode } from 'react';
import { openMapsApp } from '@/lib/external-links';

export interface MapOpenerProps {
  position: Coordinates;
  label: string;
  /** Renders the control that calls `openMap`. */
  children: (openMap: () => unknown) => ReactNode;
}

/** Shows `position` in the phone's own maps app. */
export function MapOpener({ position, label, children }: MapOpenerProps): ReactNode {
  return children(() => openMapsApp(position, label));
}
