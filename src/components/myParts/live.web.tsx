import type { ReactElement, RefCallback } from 'react';
import { currentView, useTeam } from '@/src/stores/team';
import type { PartView } from '@/src/sync/teamView';
import type { LiveProps } from './live';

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
    const draw = (): void => {
      const part = currentView().parts.get(partId);
      if (!element || !part || part === drawn.part) return;
      const value = read(part);
      if (value !== drawn.value) write(element, value);
      drawn = { part, value };
    };
    draw();
    return useTeam.subscribe(draw);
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
