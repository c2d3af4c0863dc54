.schematic-map,
.schematic-map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--map-land);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

.schematic-map-notice {
  position: absolute;
  left: 12px;
  z-index: 1;
  margin-bottom: 6px;
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--map-land);
  color: var(--map-label);
  font-size: 10px;
  pointer-events: none;
}

/* Generated content keeps place names out of the page's text, as on a native map. */
.schematic-map-label::after {
  content: attr(data-name);
  position: absolute;
  width: max-content;
  max-width: 104px;
  transform: translate(-50%, -50%);
  color: var(--map-label);
  font-size: 11px;
  line-height: 13px;
  text-align: center;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--map-land);
}

.schematic-map-label:is([data-kind='city'], [data-kind='locality'])::after {
  max-width: 148px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.schematic-map-label:is([data-kind='lake'], [data-kind='park'])::after {
  font-style: italic;
}
