html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}

/* FlashList loses its place under a screen that is "display: none". */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  font: 14px/1.4 system-ui, sans-serif;
  background: light-dark(#e2e8f0, #05080f);
}
.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1e293b;
  border-radius: 32px;
}
.panel {
  width: 300px;
  max-height: calc(100vh - 48px);
  overflow: auto;
}
.panel h1 {
  margin: 0;
  font-size: 20px;
}
.panel h2 {
  margin: 20px 0 6px;
  font-size: 14px;
}
.panel p {
  margin: 4px 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.panel button,
.panel select,
.panel article {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
  font: inherit;
  border: 1px solid #94a3b8;
  border-radius: 8px;
  background: Canvas;
}
