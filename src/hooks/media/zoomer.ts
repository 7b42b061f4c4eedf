import { Animated } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { fitted, panned, scaleLimits, zoomed, type Point, type Stage, type Zoom } from '@/src/lib/media/zoom';

const DOUBLE_TAP_FACTOR = 3;
const UNMEASURED: Stage = { picture: { width: 1, height: 1 }, frame: { width: 1, height: 1 } };

/** A picture's place in its frame. It moves the picture without rendering, so that it keeps up with a finger. */
export class Zoomer {
  readonly offset = new Animated.ValueXY();
  readonly scale = new Animated.Value(1);
  private stage = UNMEASURED;
  private zoom = fitted(UNMEASURED);

  /** After the frame changes, as when the phone is turned, the same part of the picture stays in the middle. */
  setStage(stage: Stage): void {
    const wasWhole = this.isWhole();
    this.stage = stage;
    this.show(wasWhole ? fitted(stage) : zoomed(stage, this.zoom, 1));
  }

  panBy(by: Point): void {
    this.show(panned(this.stage, this.zoom, by));
  }

  /** `at` is measured from the frame's top left corner. */
  zoomBy(factor: number, at?: Point): void {
    const { width, height } = this.stage.frame;
    this.show(zoomed(this.stage, this.zoom, factor, at && { x: at.x - width / 2, y: at.y - height / 2 }));
  }

  fit(): void {
    this.show(fitted(this.stage));
  }

  isWhole(): boolean {
    return this.zoom.scale <= scaleLimits(this.stage).least;
  }

  private show(zoom: Zoom): void {
    this.zoom = zoom;
    this.offset.setValue({ x: zoom.x, y: zoom.y });
    this.scale.setValue(zoom.scale);
  }
}

/** Pinch, drag and double tap. */
export function gesturesFor(zoomer: Zoomer, inFrame: (focus: Point) => Point): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        zoomer.zoomBy(scaleChange, inFrame({ x: focalX, y: focalY })),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => zoomer.panBy({ x: changeX, y: changeY })),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart((tap) => (zoomer.isWhole() ? zoomer.zoomBy(DOUBLE_TAP_FACTOR, tap) : zoomer.fit())),
  );
}
