#dev-panel {
  position: fixed;
  z-index: 10;
  top: 45%;
  left: 0;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: #f4f6f2;
  color-scheme: dark;
}
#dev-panel details {
  background: #171c24;
  border-radius: 0 8px 8px 0;
}
#dev-panel summary {
  width: 6px;
  height: 36px;
  overflow: hidden;
  font-size: 0;
  cursor: pointer;
}
#dev-panel:has([open]) {
  top: 12px;
}
#dev-panel [open] {
  width: 264px;
  max-height: calc(100vh - 48px);
  overflow: auto;
  padding: 12px 16px;
  border-radius: 14px;
}
#dev-panel [open] summary {
  width: auto;
  height: 28px;
  font-size: 15px;
  font-weight: 600;
}
#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
#dev-panel select,
#dev-panel [type='range'] {
  width: 132px;
}
#dev-panel p {
  margin: 8px 0 0;
  color: #bfc6c0;
}

/* On a wide window the app stands in a phone-sized frame, with the panel beside it. */
@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dce1da;
  }
  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    overflow: hidden;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #171c24;
  }
  #dev-panel {
    position: static;
  }
}

/* A browser would scroll a sheet's frame to reach a focused field while the sheet slides in. */
#root [role='region'] > div > div,
#root div:has(> [role='region']) {
  overflow: clip !important;
}

/* As on a phone, dragging selects no text but that which is marked selectable. */
#root {
  user-select: none;
}
