.street-map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's layers under the app's sheets. */
  isolation: isolate;
}

.street-map > div {
  height: 100%;
}

.street-map[data-dark='true'] .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9) contrast(0.9);
}

.street-map-pin {
  fill: #2b6cb0;
  stroke: white;
}
