import type { ReactElement, RefCallback } from 'react';
import { currentView, useTeam } from '@/src/stores/team';
import type { RevealProps } from './Reveal';

// A layer of its own, never quite clear or solid: the browser then changes it with no layout or paint.
const LAYER = 'will-change-[opacity] opacity-[0.001] data-[shown]:opacity-[0.999]';

/** Goes straight to its element: even the smallest render would walk the two hundred components above a row. */
export function Reveal({ when, children }: RevealProps): ReactElement {
  const follow: RefCallback<HTMLElement> = (element) =>
    useTeam.subscribe(() => element?.toggleAttribute('data-shown', when(currentView())));
  return (
    <div aria-hidden ref={follow} className={`pointer-events-none !absolute inset-0 bg-card ${LAYER}`}>
      {children}
    </div>
  );
}
