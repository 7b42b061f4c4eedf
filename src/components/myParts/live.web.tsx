import type { ReactElement, RefCallback } from 'react';
import { currentView, useTeam } from '@/src/stores/team';
import type { PartView } from '@/src/sync/teamView';
import type { LiveProps } from './live';

/** Each brings one element up to date, and says whether that changed it. */
const followers = new Set<() => boolean>();

useTeam.subscribe(() => {
  const changed = [...followers].filter((draw) => draw());
  // Measuring lays the page out during the wait for the next frame, which then has only to paint.
  if (changed.length > 0) document.body.getBoundingClientRect();
});

/**
 * Writes straight to an element, in a place that React leaves alone. Even the smallest render would walk
 * the two hundred components above a row.
 */
const follow =
  (
    { partId, read }: LiveProps,
    write: (element: HTMLElement, value: string) => void,
  ): RefCallback<HTMLElement> =>
  (element) => {
    let drawn: { part?: PartView; value?: string } = {};
    const draw = (): boolean => {
      const part = currentView().parts.get(partId);
      if (!element || !part || part === drawn.part) return false;
      const value = read(part);
      const changed = value !== drawn.value;
      if (changed) write(element, value);
      drawn = { part, value };
      return changed;
    };
    draw();
    followers.add(draw);
    return () => void followers.delete(draw);
  };

/** Keeps the text node, since a new one is slower to lay out. */
function writeWords(element: HTMLElement, words: string): void {
  if (element.firstChild) element.firstChild.nodeValue = words;
  else element.append(words);
}

export const LiveWords = (props: LiveProps): ReactElement => <span ref={follow(props, writeWords)} />;

export const LiveBox = (props: LiveProps): ReactElement => (
  <div ref={follow(props, (element, classes) => element.setAttribute('class', classes))} />
);
