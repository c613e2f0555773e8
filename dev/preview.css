.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

/* The same width as WIDE_WINDOW_WIDTH in index.tsx. */
@media (min-width: 1000px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: min(470px, 100vw - 590px);
    background: #efe9df;
  }

  /* Sheets are portals under body. The transform confines their fixed layout to the phone's frame. */
  .phone,
  body > div:has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: 50%;
    width: 390px;
    height: min(844px, 100vh - 32px);
    overflow: hidden;
    border-radius: 28px;
    transform: translate(-50%, -50%);
  }

  .phone {
    box-shadow: 0 0 0 8px #26231f;
  }
}

.dev-panel {
  display: grid;
  box-sizing: border-box;
  width: 280px;
  margin-right: 20px;
  padding: 16px;
  gap: 12px;
  border-radius: 16px;
  background: #fff;
  font:
    14px system-ui,
    sans-serif;
}

.dev-panel label {
  display: grid;
  gap: 4px;
}

.dev-panel :is(button, select) {
  padding: 8px;
  font: inherit;
}
