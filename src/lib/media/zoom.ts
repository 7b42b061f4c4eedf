export interface Size {
  width: number;
  height: number;
}

/** Measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** Where a picture's middle is in its frame, and how many points each of its pixels covers. */
export interface Zoom extends Point {
  scale: number;
}

export interface Stage {
  picture: Size;
  frame: Size;
}

const within = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** From the whole picture to a point for each pixel, or on a large screen to three times the whole. */
export function scaleLimits({ picture, frame }: Stage): { least: number; most: number } {
  const least = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { least, most: Math.max(1, least * 3) };
}

export const fitted = (stage: Stage): Zoom => ({ x: 0, y: 0, scale: scaleLimits(stage).least });

/** Stops at the picture's edges. */
export function panned({ picture, frame }: Stage, { x, y, scale }: Zoom, by: Point): Zoom {
  const slackX = Math.max(0, picture.width * scale - frame.width) / 2;
  const slackY = Math.max(0, picture.height * scale - frame.height) / 2;
  return { scale, x: within(x + by.x, -slackX, slackX), y: within(y + by.y, -slackY, slackY) };
}

/** What is under `focus` stays there, as far as the edges allow. */
export function zoomed(stage: Stage, zoom: Zoom, factor: number, focus: Point = { x: 0, y: 0 }): Zoom {
  const { least, most } = scaleLimits(stage);
  const scale = within(zoom.scale * factor, least, most);
  const growth = scale / zoom.scale - 1;
  return panned(
    stage,
    { ...zoom, scale },
    { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth },
  );
}
