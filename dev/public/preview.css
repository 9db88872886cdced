html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #113d56;
  color-scheme: dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
.control-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1;
  transform: translateX(-50%);
  max-height: 90vh;
  overflow: auto;
  padding: 0 10px;
  border-radius: 0 0 10px 10px;
  background: #050a16;
  color: #c6d8e4;
  font:
    11px/14px Figtree-Medium,
    sans-serif;
}
.control-panel[open] {
  width: 310px;
  padding: 10px;
  font-size: 13px;
}
.control-panel summary {
  cursor: pointer;
}
.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 8px;
}
.control-panel select,
.control-panel input {
  width: 170px;
}
.control-panel button {
  margin: 8px 6px 0 0;
}
.date-input {
  margin: 24px 0;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: #0d2238;
  font:
    20px Figtree-Medium,
    sans-serif;
}
textarea {
  field-sizing: content;
}
/* As on a phone: an inactive tab cannot take focus, and icons do not shrink. */
[aria-hidden='true'][style*='opacity: 0;'] {
  visibility: hidden;
}
svg {
  flex-shrink: 0;
}
