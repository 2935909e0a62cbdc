/* A phone draws no scroll bars and no focus ring round a text input. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* Black over a light screen and white over a dark one. */
.system-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: blur(8px) grayscale(1) invert(1) contrast(99);
}
.system-time {
  top: 18px;
  left: 32px;
  width: 48px;
  height: 18px;
}
.system-battery {
  top: 21px;
  right: 32px;
  width: 24px;
  height: 12px;
  border-radius: 4px;
}
.system-home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  justify-content: center;
  align-items: center;
  padding: 16px;
  background: #ece7f2;
  color: #2a1740;
  font:
    14px/20px system-ui,
    sans-serif;
}
.preview > iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #160e22;
  border-radius: 54px;
  background: #fffcf8;
}
.preview aside {
  width: 400px;
  height: min(844px, 100vh - 52px);
  overflow-y: auto;
}
.preview h1 {
  font-size: 24px;
}
.preview h2 {
  margin: 24px 0 8px;
  font-size: 16px;
}
.preview label {
  display: flex;
  gap: 8px;
  align-items: center;
  font-weight: 600;
}
.preview .logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.preview button,
.preview details {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: white;
  color: inherit;
  font:
    13px/18px system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
.preview button b {
  display: block;
}
.preview button:hover {
  background: #e2f7ee;
}
.preview details {
  margin-bottom: 8px;
}
.preview details iframe {
  width: 100%;
  height: 420px;
  margin-top: 8px;
  border: 0;
}
