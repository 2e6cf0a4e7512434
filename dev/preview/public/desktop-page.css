.desktop-page {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 56px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  padding: 16px;
  background: linear-gradient(160deg, #eef3f8, #d3dde8);
}

.phone-frame {
  padding: 11px;
  border-radius: 44px;
  background: #10151d;
  box-shadow:
    0 0 0 2px #566173,
    0 24px 56px #0f172a4d;
}

/* A short window shortens the screen instead of scaling it, so text stays sharp. */
.phone-frame iframe {
  display: block;
  min-height: 560px;
  max-height: calc(100vh - 56px);
  border: 0;
  background: #fff;
  clip-path: inset(0 round 33px);
}

.desktop-page aside {
  width: 456px;
  max-height: calc(100vh - 32px);
  padding: 20px 24px;
  overflow-y: auto;
  border: 1px solid #d5dee8;
  border-radius: 20px;
  background: #fff;
}
.desktop-page header {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-bottom: 16px;
}
.desktop-page header img {
  width: 36px;
  border-radius: 9px;
}
.desktop-page h1 {
  flex: 1;
  margin: 0;
  font-size: 18px;
  font-weight: 800;
}
.desktop-page a {
  color: #0b6a99;
  font-weight: 500;
}

.control-panel {
  display: grid;
  gap: 14px;
  margin-bottom: 14px;
}
.control-group {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.control-group legend {
  margin-bottom: 6px;
  padding: 0;
  color: #475569;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.control-group p {
  margin: 6px 0 0;
  color: #475569;
  font-size: 13px;
}
.control-group table {
  width: 100%;
  border-collapse: collapse;
  font-size: 13px;
}
.control-group td {
  padding: 5px 6px 5px 0;
  border-bottom: 1px solid #eef2f6;
  color: #475569;
}
.control-group code {
  color: #0f172a;
  font-weight: 500;
  white-space: nowrap;
  user-select: all;
}

.chip-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chip {
  position: relative;
  padding: 7px 11px;
  border: 1px solid #cbd5e1;
  border-radius: 16px;
  background: #fff;
  color: inherit;
  font-size: 13px;
  font-weight: 500;
  cursor: pointer;
}
.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.chip:hover {
  background: #e8f5fb;
}
.chip:has(:checked) {
  border-color: #0b6a99;
  background: #0b6a99;
  color: #fff;
}
.chip:has(:focus-visible) {
  outline: 2px solid #0b6a99;
  outline-offset: 2px;
}
