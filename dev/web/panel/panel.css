html {
  display: flex;
  flex-direction: column;
}

/* Containment makes the body the frame of the app's sheets, so they never cover the panel. */
html body {
  flex: 1;
  height: auto;
  min-height: 0;
  contain: strict;
}

#dev-panel {
  background: #1a202c;
  color: #e8edf5;
  font:
    12px/1.4 system-ui,
    sans-serif;
}
#dev-panel .row {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 5px 10px;
  overflow-x: auto;
  white-space: nowrap;
  scrollbar-width: thin;
}
#dev-panel b {
  color: #f6c453;
}
#dev-panel time {
  margin-left: auto;
  padding: 0 6px;
}
#dev-panel :is(button, a) {
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: #2d3748;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
#dev-panel :is(button:hover, a:hover, [aria-expanded='true']) {
  background: #2b6cb0;
}
#dev-panel ul {
  max-height: 140px;
  margin: 0;
  padding: 4px 10px;
  overflow-y: auto;
  list-style: none;
}
#dev-panel p {
  margin: 0 0 8px;
}
