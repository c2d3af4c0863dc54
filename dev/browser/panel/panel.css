/* In a phone-sized window the app has the whole viewport, and the terminal shows the SMS messages. */
#dev-panel {
  display: none;
}

@media (min-width: 800px) and (min-height: 500px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    box-sizing: border-box;
    padding: 16px;
    color-scheme: light dark;
    background: light-dark(#f1ede8, #0d0b0a);
  }
  #root {
    flex: 0 0 390px !important;
    max-height: 844px;
    overflow: hidden;
    border-radius: 16px;
    box-shadow:
      0 0 0 1px light-dark(#d8d1c8, #3a342f),
      0 12px 40px #0002;
  }
  body:has(#wide-screen:checked) #root {
    flex-grow: 1 !important;
    max-height: none;
  }
  #dev-panel {
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 300px;
    height: min(844px, 100vh - 32px);
    overflow-y: auto;
    color: light-dark(#211f1c, #f5f0ea);
    font:
      14px/1.45 system-ui,
      sans-serif;
  }
  #dev-panel h2 {
    margin: 16px 0 0;
    font-size: 17px;
  }
  #dev-panel :is(p, small) {
    display: block;
    margin: 0;
    color: light-dark(#66615b, #b5ada4);
  }
  #dev-panel ul {
    display: grid;
    gap: 8px;
    margin: 0 0 auto;
    padding: 0;
    list-style: none;
  }
  #dev-panel :is(button, li) {
    padding: 12px;
    border: 1px solid light-dark(#e7e2dc, #3a342f);
    border-radius: 12px;
    background: light-dark(#fff, #221e1b);
    color: inherit;
    font: inherit;
    overflow-wrap: anywhere;
  }
  #dev-panel button {
    display: flex;
    justify-content: space-between;
    cursor: pointer;
  }
  #dev-panel button:hover {
    border-color: #ff6b35;
  }
  #dev-panel mark {
    background: none;
    color: light-dark(#bc4008, #ff9466);
    font-size: 20px;
    font-weight: 700;
    user-select: all;
  }
}
