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

/*
 * When clipped words change length, Chromium regroups the whole page's layers. An unseen line across a `steady`
 * text keeps its painted area the same.
 */
.steady::before {
  content: '';
  display: block;
  margin-bottom: -1px;
  border-top: 1px solid transparent;
}
