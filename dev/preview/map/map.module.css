.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map canvas {
  display: block;
  width: 100%;
  height: 100%;
}

.overlays {
  position: absolute;
  top: 50%;
  left: 50%;
  will-change: translate;
}

.shape {
  position: absolute;
  z-index: -1000;
  width: 1px;
  height: 1px;
  overflow: visible;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.marker {
  position: absolute;
  display: flex;
  width: max-content;
  translate: -50% -50%;
  cursor: pointer;
}

.map[data-interactive="false"],
.marker[role="img"],
.shape {
  pointer-events: none;
}
