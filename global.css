@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * react-native-web positions every view, which makes each a layer for hit tests and paints to walk through.
 * Inside `unlayered` they stay in the flow, but for the parts of a `picture`, which are stacked.
 */
.unlayered div:not(.picture *) {
  position: static;
  z-index: auto;
}
