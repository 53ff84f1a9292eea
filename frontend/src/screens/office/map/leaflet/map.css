/* The variables are the palette's tokens, set on the map by FleetMap. */

.fleet-map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--mapLand);
  font-family: var(--regular);
  outline-color: var(--link);
  outline-offset: -2px;
}

.fleet-map.night .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.4) brightness(0.85);
}

.fleet-map .truck {
  position: absolute;
  box-sizing: border-box;
  min-width: 38px;
  padding: 0 5px;
  transform: translate(-50%, -50%);
  border: 3px solid var(--milk);
  border-radius: 19px;
  background: var(--status);
  box-shadow: 0 1px 4px var(--shadowDeep);
  color: var(--card);
  font: 14px/32px var(--heavy);
  text-align: center;
  white-space: nowrap;
}

.fleet-map .truck.selected {
  box-shadow: 0 0 0 3px var(--status);
}

.fleet-map .plant {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 8px;
  transform: translate(-9px, -50%);
  color: var(--ink);
  font: 14px/18px var(--semibold);
  white-space: nowrap;
  -webkit-text-stroke: 4px var(--mapLand);
  paint-order: stroke;
}

.fleet-map .plant::before {
  content: "";
  width: 18px;
  height: 18px;
  border-radius: 5px;
  background: var(--ink);
}

.fleet-map .county {
  position: absolute;
  transform: translate(-50%, -50%);
  color: var(--mapLabel);
  font-size: 12px;
  letter-spacing: 1.5px;
  text-transform: uppercase;
  white-space: nowrap;
}

.fleet-map .leaflet-tooltip {
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--ink);
  box-shadow: none;
  color: var(--page);
  font: 13px/18px var(--semibold);
}

.fleet-map .leaflet-tooltip::before {
  display: none;
}

.fleet-map .leaflet-control-scale {
  margin: 0 0 16px 72px;
}

.fleet-map .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--edge);
  background: var(--mapLand);
  color: var(--mapLabel);
  text-shadow: none;
}
