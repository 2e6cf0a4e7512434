@font-face {
  font-family: Ionicons;
  src: url('/ionicons/Ionicons.ttf');
}

body {
  margin: 0;
  color: #0f172a;
  font-size: 14px;
}

#root {
  isolation: isolate;
}

#root * {
  box-sizing: border-box;
}

/* The web renderer and React Navigation name the desktop's system font. Android's is Roboto. */
#root :not([style*='Ionicons']) {
  font-family: Roboto, sans-serif !important;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  background: #fff;
  user-select: none;
}

/* A phone has overlay scroll indicators and draws no focus ring. */
#app * {
  scrollbar-width: none;
}
#app :is(input, textarea) {
  outline: none;
}

/* Unlike a phone, a browser scrolls `overflow: hidden` to reveal a control of an opening sheet. */
#app [role='dialog'] > * {
  overflow: clip !important;
}

/* The blend mode turns the glyphs dark on a light screen and light on a dark one. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
  fill: #ccc;
  mix-blend-mode: difference;
}

.status-bar-button {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  border: 0;
  background: none;
  cursor: pointer;
}

.system-dialog {
  width: 330px;
  max-height: 86%;
  padding: 0;
  border: 0;
  border-radius: 24px;
  color: inherit;
  outline: none;
}
.system-dialog[open] {
  display: flex;
  flex-direction: column;
}
.system-dialog::backdrop {
  background: #0f172a66;
}
.system-dialog h1 {
  margin: 24px 20px 12px;
  font-size: 18px;
  font-weight: 500;
}
.system-dialog > div {
  padding: 0 20px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.system-dialog input[type^='date'] {
  width: 100%;
  height: 54px;
  padding: 0 12px;
  border: 1px solid #7c8ba1;
  border-radius: 12px;
  font-size: 16px;
}
.system-dialog footer {
  display: flex;
  justify-content: flex-end;
  padding: 12px;
}
.system-dialog footer button {
  min-width: 64px;
  height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: #0b6a99;
  font-size: 15px;
  font-weight: 700;
  cursor: pointer;
}
