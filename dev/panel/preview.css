.preview {
  --ground: light-dark(#ece4d8, #0f0c09);
  --card: light-dark(#fff, #231d17);
  --edge: light-dark(#d9cdbc, #4a3f34);
  --quiet: light-dark(#6b5747, #bba795);
  --accent: light-dark(#ac4900, #ff9f57);

  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  padding-inline: 24px;
  background: var(--ground);
  color: light-dark(#1a1a1a, #f5eee5);
  font:
    13px/18px system-ui,
    sans-serif;
  accent-color: #ff6d00;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #1a1a1a;
  border-radius: 34px;
  box-shadow:
    0 0 0 2px #5c5148,
    0 18px 48px #0004;
}

.preview aside {
  flex: 0 1 640px;
  box-sizing: border-box;
  max-height: 100vh;
  padding-block: 16px;
  overflow-y: auto;
}

.preview h1 {
  margin: 0;
  font-size: 22px;
  line-height: 28px;
}
.preview h2 {
  margin: 0 0 6px;
  font-size: 14px;
}
.preview p {
  margin: 6px 0;
  color: var(--quiet);
}
.preview a {
  margin-inline-start: 8px;
  color: var(--accent);
  font-weight: 600;
}
.preview .sections {
  margin-top: 14px;
  columns: 290px;
  column-gap: 12px;
}
.preview section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 29px;
}
.preview .buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-block: 6px;
}
.preview :is(button, select, input) {
  padding: 3px 10px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.preview input[type='number'] {
  width: 96px;
}
.preview button {
  border-radius: 999px;
  cursor: pointer;
}
.preview button:is(:hover, [aria-pressed='true']) {
  border-color: var(--accent);
  color: var(--accent);
}
